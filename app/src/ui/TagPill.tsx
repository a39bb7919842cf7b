import type { ReactNode } from 'react';
import { tagColors } from '../core/diary/Tags';
import { Text } from './Text';
import { radius, useTheme } from './theme';

interface Props {
  name: string;
  color?: string;
}

export function TagPill({ name, color }: Props): ReactNode {
  const { fill, ink } = useTheme().tags[tagColors.find((known) => known === color) ?? 'sage'];
  return (
    <Text
      variant="caption"
      style={{
        color: ink,
        backgroundColor: fill,
        paddingHorizontal: 10,
        paddingVertical: 3,
        borderRadius: radius.picture,
        overflow: 'hidden',
      }}
    >
      {name}
    </Text>
  );
}
