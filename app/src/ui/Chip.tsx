import type { ReactNode } from 'react';
import { Icon, type IconName } from './Icon';
import { Row } from './layout';
import { Tap } from './Tap';
import { Text } from './Text';
import { TOUCH, useTheme } from './theme';

const CHIP_HEIGHT = 38;

interface Props {
  label: string;
  spoken?: string;
  onPress: () => void;
  selected?: boolean;
  role?: 'button' | 'radio' | 'checkbox';
  /** After the label. */
  icon?: IconName;
}

export function Chip({
  label,
  spoken = label,
  selected = false,
  role = 'button',
  icon,
  onPress,
}: Props): ReactNode {
  const theme = useTheme();
  const tone = selected ? 'onAccent' : 'text';
  return (
    <Tap
      label={spoken}
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={() => onPress()}
      style={{ paddingVertical: (TOUCH - CHIP_HEIGHT) / 2 }}
    >
      <Row
        gap={4}
        style={{
          minHeight: CHIP_HEIGHT,
          paddingHorizontal: 14,
          justifyContent: 'center',
          borderRadius: CHIP_HEIGHT / 2,
          borderWidth: 1,
          borderColor: selected ? theme.accent : theme.line,
          backgroundColor: selected ? theme.accent : theme.surface,
        }}
      >
        <Text variant="small" tone={tone}>
          {label}
        </Text>
        {icon && <Icon name={icon} size={16} tone={tone} />}
      </Row>
    </Tap>
  );
}

interface GroupProps {
  label: string;
  role?: 'group' | 'radiogroup';
  children: ReactNode;
}

/** A chip's touch area is taller than it looks, and that is all the space that its rows need. */
export function Chips({ label, role = 'group', children }: GroupProps): ReactNode {
  return (
    <Row wrap role={role} aria-label={label} style={{ rowGap: 0 }}>
      {children}
    </Row>
  );
}
