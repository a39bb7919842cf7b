import type { ReactNode } from 'react';
import type { Clip } from '../../core/diary/records';

export function PresentButton(_props: { clips: Clip[]; label?: string }): ReactNode {
  return null;
}
