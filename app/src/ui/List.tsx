import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './layout';
import { Tap } from './Tap';
import { Text } from './Text';
import { radius, useTheme } from './theme';
import { useIsCompactLayout } from './useIsCompactLayout';

/** A card of rows, under a heading. */
export function List({ title, children }: { title?: string; children: ReactNode }): ReactNode {
  return (
    <Column gap={8}>
      {title !== undefined && (
        <Text variant="heading" style={{ marginTop: 8 }}>
          {title}
        </Text>
      )}
      <Card gap={0} style={{ paddingVertical: 4 }}>
        {children}
      </Card>
    </Column>
  );
}

interface Words {
  title: string;
  detail?: string;
  icon?: IconName;
  urgent?: boolean;
}

const spoken = ({ title, detail }: Words): string => (detail ? `${title}, ${detail}` : title);

function Line({
  title,
  detail,
  icon,
  urgent,
  children,
}: Words & { children?: ReactNode }): ReactNode {
  const isCompact = useIsCompactLayout();
  return (
    <Row wrap={isCompact} gap={12} style={{ minHeight: 52, paddingVertical: 8 }}>
      {icon && !isCompact && <Icon name={icon} tone={urgent ? 'urgent' : 'accent'} />}
      {/* In the compact layout a chevron stays beside the text, and a wider control wraps below it. */}
      <Column gap={0} grow style={isCompact && { flexBasis: '80%' }}>
        <Text variant="strong" tone={urgent ? 'urgent' : 'text'}>
          {title}
        </Text>
        {detail ? (
          <Text variant="caption" tone="muted">
            {detail}
          </Text>
        ) : null}
      </Column>
      {children}
    </Row>
  );
}

/** With `onPress` the whole row is a button. Without it, `children` can hold controls of their own. */
export function ListRow({
  onPress,
  children,
  ...words
}: Words & { onPress?: () => void; children?: ReactNode }): ReactNode {
  if (!onPress) return <Line {...words}>{children}</Line>;
  return (
    <Tap label={spoken(words)} onPress={() => onPress()}>
      <Line {...words}>{children ?? <Icon name="chevron-forward" size={18} tone="muted" />}</Line>
    </Tap>
  );
}

export function SwitchRow({
  value,
  onChange,
  ...words
}: Words & { value: boolean; onChange: (value: boolean) => void }): ReactNode {
  const theme = useTheme();
  return (
    <Tap role="switch" label={spoken(words)} aria-checked={value} onPress={() => onChange(!value)}>
      <Line {...words}>
        <View
          style={{
            width: 50,
            padding: 3,
            alignItems: value ? 'flex-end' : 'flex-start',
            borderRadius: radius.round,
            backgroundColor: value ? theme.accent : `${theme.muted}80`,
          }}
        >
          <View
            style={{ width: 24, height: 24, borderRadius: 12, backgroundColor: theme.surface }}
          />
        </View>
      </Line>
    </Tap>
  );
}

interface ChoiceProps extends Words {
  role: 'radio' | 'checkbox';
  checked: boolean;
  onPress: () => void;
}

export function ChoiceRow({ role, checked, onPress, ...words }: ChoiceProps): ReactNode {
  const [on, off] =
    role === 'radio'
      ? (['radio-button-on', 'radio-button-off'] as const)
      : (['checkbox', 'square-outline'] as const);
  return (
    <Tap role={role} label={spoken(words)} aria-checked={checked} onPress={() => onPress()}>
      <Line {...words}>
        <Icon name={checked ? on : off} size={24} tone={checked ? 'accent' : 'muted'} />
      </Line>
    </Tap>
  );
}

interface RadioGroupProps<T> {
  label: string;
  options: (readonly [value: T, title: string])[];
  value: T;
  onChange: (value: T) => void;
}

export function RadioGroup<T extends string>({
  label,
  options,
  value,
  onChange,
}: RadioGroupProps<T>): ReactNode {
  return (
    <Column role="radiogroup" aria-label={label} gap={0}>
      {options.map(([option, title]) => (
        <ChoiceRow
          key={option}
          role="radio"
          title={title}
          checked={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </Column>
  );
}
