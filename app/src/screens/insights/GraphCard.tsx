import { useState, type ReactNode } from 'react';
import { IconButton } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Column, Row } from '../../ui/layout';
import { ListRow } from '../../ui/List';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';

interface Props {
  title: string;
  summary: string;
  /** The same figures as a list, for large text, and for points that are closer than a thumb. */
  rows?: () => { title: string; detail: string; onPress?: () => void }[];
  children: ReactNode;
}

export function GraphCard({ title, summary, rows, children }: Props): ReactNode {
  const [listed, setListed] = useState(false);
  const afterClosing = (action: () => void) => (): void => {
    setListed(false);
    action();
  };

  return (
    <Card role="region" aria-label={title} gap={4}>
      <Row spread gap={0}>
        <Text variant="heading">{title}</Text>
        {rows && (
          <IconButton
            label={`${title} as a list`}
            icon="list-outline"
            tone="muted"
            size={22}
            onPress={() => setListed(true)}
            style={{ margin: -12, marginLeft: 0 }}
          />
        )}
      </Row>
      <Text variant="caption" tone="muted" style={{ pointerEvents: 'none' }}>
        {summary}
      </Text>
      {children}
      {listed && (
        <Sheet title={title} onClose={() => setListed(false)}>
          <Column gap={0}>
            {rows?.().map(({ onPress, ...words }) => (
              <ListRow {...words} key={words.title} onPress={onPress && afterClosing(onPress)} />
            ))}
          </Column>
        </Sheet>
      )}
    </Card>
  );
}
