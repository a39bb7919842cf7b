import type { ReactNode } from 'react';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';

/** Numbered, so that it can be pointed to across a desk. */
export function Point({ index, text }: { index: number; text: string }): ReactNode {
  return (
    <Row style={{ alignItems: 'baseline' }}>
      <Text variant="strong" tone="accent" style={{ minWidth: 16, flexShrink: 0 }}>
        {index + 1}
      </Text>
      <Text>{text}</Text>
    </Row>
  );
}
