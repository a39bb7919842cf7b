import type { ReactNode } from 'react';
import { Screen } from '../../ui/Screen';

export function PhonesScreen(): ReactNode {
  return <Screen title="Phones">{null}</Screen>;
}
