import type { ReactNode } from 'react';
import { Screen } from '../../ui/Screen';

export function PresentationScreen(): ReactNode {
  return <Screen title="Presentation">{null}</Screen>;
}
