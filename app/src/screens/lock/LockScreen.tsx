import type { ReactNode } from 'react';
import { Screen } from '../../ui/Screen';

export function LockScreen(): ReactNode {
  return <Screen title="Lock">{null}</Screen>;
}
