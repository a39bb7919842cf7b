import type { ReactNode } from 'react';
import { Card } from '../../ui/Card';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';

interface Props {
  title: string;
  summary: string;
  /** In the corner. */
  action?: ReactNode;
  children: ReactNode;
}

export function GraphCard({ title, summary, action, children }: Props): ReactNode {
  return (
    <Card role="region" aria-label={title} gap={4}>
      <Row gap={0} style={{ alignItems: 'flex-start' }}>
        <Column grow gap={4}>
          <Text variant="heading">{title}</Text>
          <Text variant="caption" tone="muted">
            {summary}
          </Text>
        </Column>
        {action ? <Column style={{ margin: -10, marginLeft: 0 }}>{action}</Column> : null}
      </Row>
      {children}
    </Card>
  );
}
