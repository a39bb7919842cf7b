import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { IconButton } from '../../ui/Button';
import { Row } from '../../ui/layout';
import { Tap } from '../../ui/Tap';
import { useAttempt } from '../useAttempt';

interface Props {
  name: string;
  /** The spoken name of the row itself. */
  label: string;
  index: number;
  count: number;
  onPress: () => void;
  onMove: (by: -1 | 1) => void;
  children: ReactNode;
}

/** It moves by buttons, since a screen reader or an unsteady hand cannot drag. */
export function MovableRow({
  name,
  label,
  index,
  count,
  onPress,
  onMove,
  children,
}: Props): ReactNode {
  const attempt = useAttempt();
  const { fontScale } = useWindowDimensions();
  return (
    <Row wrap gap={0}>
      <Tap
        label={label}
        onPress={() => onPress()}
        style={{ flexGrow: 1, flexBasis: 160 * fontScale, paddingVertical: 4 }}
      >
        {children}
      </Tap>
      {count > 1 && (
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
      )}
    </Row>
  );
}
