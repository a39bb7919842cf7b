import type { ComponentProps, ReactNode } from 'react';
import { Column } from './layout';
import { Text } from './Text';
import { radius, useTheme } from './theme';

interface Props extends ComponentProps<typeof Column> {
  title?: string;
  /** Tinted, for something that the app has to say. */
  soft?: boolean;
}

export function Card({ title, soft, children, style, ...props }: Props): ReactNode {
  const theme = useTheme();
  return (
    <Column
      gap={8}
      {...props}
      style={[
        {
          padding: 16,
          borderRadius: radius.card,
          borderWidth: 1,
          borderColor: soft ? theme.soft : theme.line,
          backgroundColor: soft ? theme.soft : theme.surface,
        },
        style,
      ]}
    >
      {title !== undefined && <Text variant="heading">{title}</Text>}
      {children}
    </Column>
  );
}
