import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Row } from './layout';
import { Tap } from './Tap';
import { Text, type Tone } from './Text';
import { radius, useTheme } from './theme';

interface Props {
  label: string;
  /** A fuller name for screen readers, where the label needs its surroundings. */
  spoken?: string;
  onPress: () => void;
  icon?: IconName;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

const kinds = {
  primary: { fill: 'accent', tone: 'onAccent' },
  secondary: { fill: 'soft', tone: 'accent' },
  urgent: { fill: 'urgent', tone: 'onAccent' },
} as const;

interface ButtonProps extends Props {
  kind?: keyof typeof kinds;
  busy?: boolean;
}

/** A screen has one primary button. */
export function Button({
  label,
  spoken = label,
  kind = 'primary',
  icon,
  busy,
  disabled,
  onPress,
  style,
}: ButtonProps): ReactNode {
  const theme = useTheme();
  const { fill, tone } = kinds[kind];
  return (
    <Tap
      label={spoken}
      aria-busy={busy}
      disabled={disabled}
      onPress={busy ? undefined : () => onPress()}
      style={[
        {
          minHeight: 52,
          paddingHorizontal: 16,
          paddingVertical: 8,
          borderRadius: radius.field,
          backgroundColor: theme[fill],
        },
        style,
      ]}
    >
      <Row style={{ justifyContent: 'center' }}>
        {busy ? (
          <ActivityIndicator aria-hidden color={theme[tone]} />
        ) : (
          icon && <Icon name={icon} size={20} tone={tone} />
        )}
        <Text variant="strong" tone={tone} centered>
          {label}
        </Text>
      </Row>
    </Tap>
  );
}

interface TextButtonProps extends Props {
  tone?: Tone;
  small?: boolean;
}

/** A quiet action: words with no shape around them. */
export function TextButton({
  label,
  spoken = label,
  tone = 'accent',
  small,
  icon,
  disabled,
  onPress,
  style,
}: TextButtonProps): ReactNode {
  return (
    <Tap label={spoken} disabled={disabled} onPress={() => onPress()} style={style}>
      <Row gap={6} style={{ justifyContent: 'center' }}>
        {icon && <Icon name={icon} size={small ? 18 : 20} tone={tone} />}
        <Text variant={small ? 'label' : 'strong'} tone={tone}>
          {label}
        </Text>
      </Row>
    </Tap>
  );
}

interface IconButtonProps extends Omit<Props, 'spoken'> {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconButton({
  label,
  icon,
  tone,
  size = 24,
  disabled,
  onPress,
  style,
}: IconButtonProps): ReactNode {
  return (
    <Tap
      label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[{ alignItems: 'center' }, style]}
    >
      <Icon name={icon} size={size} tone={tone} />
    </Tap>
  );
}
