import type { ReactNode } from 'react';
import { Screen } from '../../ui/Screen';

export function CrisisPlanScreen(): ReactNode {
  return <Screen title="CrisisPlan">{null}</Screen>;
}
