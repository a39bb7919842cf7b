import type { ReactNode } from 'react';

export function TransferRows(): ReactNode {
  return null;
}
