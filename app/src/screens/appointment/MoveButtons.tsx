import type { ReactNode } from 'react';
import { IconButton } from '../../ui/Button';
import { Row } from '../../ui/layout';
import { useAttempt } from '../useAttempt';

interface Props {
  name: string;
  index: number;
  count: number;
  onMove: (by: -1 | 1) => void;
}

/** Reorders a list without dragging, which a screen reader or an unsteady hand cannot do. */
export function MoveButtons({ name, index, count, onMove }: Props): ReactNode {
  const attempt = useAttempt();
  if (count < 2) return null;
  return (
    <Row gap={0} style={{ marginLeft: 'auto', marginRight: -12 }}>
      {([-1, 1] as const).map((by) => (
        <IconButton
          key={by}
          label={`Move ${name} ${by < 0 ? 'up' : 'down'}`}
          icon={by < 0 ? 'arrow-up' : 'arrow-down'}
          size={20}
          tone="accent"
          disabled={index + by < 0 || index + by >= count}
          onPress={() => attempt(() => onMove(by))}
        />
      ))}
    </Row>
  );
}
