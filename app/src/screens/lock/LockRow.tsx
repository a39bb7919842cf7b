import type { ReactNode } from 'react';

export function LockRow(): ReactNode {
  return null;
}
