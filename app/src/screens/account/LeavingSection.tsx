import type { ReactNode } from 'react';

export function LeavingSection(): ReactNode {
  return null;
}
