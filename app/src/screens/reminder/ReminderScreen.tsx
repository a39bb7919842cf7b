import type { ReactNode } from 'react';
import { Screen } from '../../ui/Screen';

export function ReminderScreen(): ReactNode {
  return <Screen title="Reminder">{null}</Screen>;
}
