import type { ReactNode } from 'react';
import { TextButton } from '../ui/Button';
import { useOpenHelp } from './context';

export function HelpLink(): ReactNode {
  return (
    <TextButton small icon="help-buoy-outline" label="Need help now?" onPress={useOpenHelp()} />
  );
}
