import type { ReactNode } from 'react';
import { Screen } from '../../ui/Screen';

export function BackupKeyScreen(): ReactNode {
  return <Screen title="BackupKey">{null}</Screen>;
}
