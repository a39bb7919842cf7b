import type { ReactNode } from 'react';
import { Screen } from '../../ui/Screen';

export function ExtractScreen(): ReactNode {
  return <Screen title="Extract">{null}</Screen>;
}
