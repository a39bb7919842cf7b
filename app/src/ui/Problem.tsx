import type { ReactNode } from 'react';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

/** What went wrong, beside where it did. Draws nothing when there is nothing to say. */
export function Problem({ children }: { children?: string | null | false }): ReactNode {
  useAnnouncement(children || null);
  return children ? (
    <Text role="alert" variant="small" tone="urgent">
      {children}
    </Text>
  ) : null;
}
