import type { ReactNode } from 'react';
import { Screen } from '../../ui/Screen';

export function RecoveryCodeScreen(): ReactNode {
  return <Screen title="RecoveryCode">{null}</Screen>;
}
