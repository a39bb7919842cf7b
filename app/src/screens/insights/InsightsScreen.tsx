import type { ReactNode } from 'react';
import { Screen } from '../../ui/Screen';

export function InsightsScreen(): ReactNode {
  return <Screen title="Insights">{null}</Screen>;
}
