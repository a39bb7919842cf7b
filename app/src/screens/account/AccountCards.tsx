import type { ReactNode } from 'react';

export function AccountCards(): ReactNode {
  return null;
}
