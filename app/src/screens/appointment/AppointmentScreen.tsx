import type { ReactNode } from 'react';
import { Screen } from '../../ui/Screen';

export function AppointmentScreen(): ReactNode {
  return <Screen title="Appointment">{null}</Screen>;
}
