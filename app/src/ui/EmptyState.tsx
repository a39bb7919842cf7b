import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Column } from './layout';
import { Text } from './Text';
import { radius, useTheme } from './theme';

interface Props {
  /** Without one it shows that something is on its way. */
  icon?: IconName;
  title: string;
  detail?: string;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, detail, children }: Props): ReactNode {
  const theme = useTheme();
  return (
    <Column
      style={{
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        paddingHorizontal: 16,
        paddingVertical: 32,
      }}
    >
      <View
        style={{
          width: 88,
          height: 88,
          marginBottom: 4,
          alignItems: 'center',
          justifyContent: 'center',
          borderRadius: radius.round,
          backgroundColor: theme.soft,
        }}
      >
        {icon ? (
          <Icon name={icon} size={40} tone="accent" />
        ) : (
          <ActivityIndicator aria-hidden size="large" color={theme.accent} />
        )}
      </View>
      <Text variant="heading" centered style={{ maxWidth: 280 }}>
        {title}
      </Text>
      {detail ? (
        <Text tone="muted" centered>
          {detail}
        </Text>
      ) : null}
      {children ? (
        <Column gap={4} style={{ alignSelf: 'stretch', marginTop: 8 }}>
          {children}
        </Column>
      ) : null}
    </Column>
  );
}
