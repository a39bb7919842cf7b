import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { Sheet } from '../../ui/Sheet';
import { useCore } from '../context';
import { usePasswordUnlock } from './usePasswordUnlock';

/** Answers `lock.confirm` on a phone whose passcode was removed. */
export const PasswordPrompt = observer(function PasswordPrompt() {
  const { question } = useCore().lock;
  return question && <PasswordSheet title={question.reason} />;
});

function PasswordSheet({ title }: { title: string }): ReactNode {
  const { lock } = useCore();
  const { field, button } = usePasswordUnlock('Continue');
  return (
    <Sheet title={title} onClose={() => lock.dismiss()} footer={button}>
      {field}
    </Sheet>
  );
}
