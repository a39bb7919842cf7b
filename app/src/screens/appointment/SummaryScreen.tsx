import type { ReactNode } from 'react';
import { Screen } from '../../ui/Screen';

export function SummaryScreen(): ReactNode {
  return <Screen title="Summary">{null}</Screen>;
}
