import type { ReactNode } from 'react';
import { Screen } from '../../ui/Screen';

export function ChangePasswordScreen(): ReactNode {
  return <Screen title="ChangePassword">{null}</Screen>;
}
