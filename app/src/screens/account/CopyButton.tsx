import type { ReactNode } from 'react';
import { TextButton } from '../../ui/Button';
import { useCore } from '../context';

export function CopyButton({ text }: { text: string }): ReactNode {
  const { notices, ports } = useCore();
  const copy = () =>
    ports.clipboard.copy(text).then(
      () => notices.info('Copied.'),
      () => notices.problem('That could not be copied.'),
    );
  return <TextButton icon="copy-outline" label="Copy" onPress={() => void copy()} />;
}
