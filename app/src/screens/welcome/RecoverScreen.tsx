import type { ReactNode } from 'react';
import { Screen } from '../../ui/Screen';

export function RecoverScreen(): ReactNode {
  return <Screen title="Recover">{null}</Screen>;
}
