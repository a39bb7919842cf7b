import type { ReactNode } from 'react';

export function PasswordPrompt(): ReactNode {
  return null;
}
