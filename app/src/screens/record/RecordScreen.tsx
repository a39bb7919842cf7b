import type { ReactNode } from 'react';
import { Screen } from '../../ui/Screen';

export function RecordScreen(): ReactNode {
  return <Screen title="Record">{null}</Screen>;
}
