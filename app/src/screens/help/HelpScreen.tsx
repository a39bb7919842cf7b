import type { ReactNode } from 'react';
import { Screen } from '../../ui/Screen';

export function HelpScreen(_props: { onClose: () => void }): ReactNode {
  return <Screen title="Help">{null}</Screen>;
}
