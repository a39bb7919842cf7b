import type { ReactNode } from 'react';
import { Screen } from '../../ui/Screen';

export function MessageScreen(): ReactNode {
  return <Screen title="Message">{null}</Screen>;
}
