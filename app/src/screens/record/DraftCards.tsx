import type { ReactNode } from 'react';

export function DraftCards(): ReactNode {
  return null;
}
