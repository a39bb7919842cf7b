import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { Icon, type IconName } from '../../ui/Icon';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';

interface Props {
  /** Without one it shows that the video is on its way. */
  icon?: IconName;
  title?: string;
  detail?: string;
  children?: ReactNode;
}

/** Stands where the video would be. */
export function NoPicture({ icon, title, detail, children }: Props): ReactNode {
  const theme = useTheme();
  return (
    <Column
      gap={4}
      style={{
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        padding: 24,
        backgroundColor: theme.surface,
      }}
    >
      {icon ? (
        <Icon name={icon} size={32} tone="accent" />
      ) : (
        <ActivityIndicator aria-label="Loading the video" color={theme.accent} />
      )}
      {title !== undefined && (
        <Text variant="strong" centered>
          {title}
        </Text>
      )}
      {detail !== undefined && (
        <Text variant="small" tone="muted" centered>
          {detail}
        </Text>
      )}
      {children ? <Column style={{ alignSelf: 'stretch', marginTop: 4 }}>{children}</Column> : null}
    </Column>
  );
}
