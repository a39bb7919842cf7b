import type { ReactNode } from 'react';
import type { Clip } from '../../core/diary/records';

export function AppointmentRows(_props: { clip: Clip }): ReactNode {
  return null;
}
