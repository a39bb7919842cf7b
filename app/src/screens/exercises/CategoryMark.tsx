import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { TagColor } from '../../core/diary/Tags';
import type { Category } from '../../core/exercises/catalogue';
import { Icon, type IconName } from '../../ui/Icon';
import { radius, useTheme } from '../../ui/theme';

const marks: Record<Category, { icon: IconName; color: TagColor }> = {
  wellbeing: { icon: 'partly-sunny-outline', color: 'sand' },
  relationships: { icon: 'people-outline', color: 'rose' },
  diet: { icon: 'cafe-outline', color: 'sage' },
  crisis: { icon: 'moon-outline', color: 'lilac' },
};

export function CategoryMark({ category }: { category: Category }): ReactNode {
  const { icon, color } = marks[category];
  const { fill } = useTheme().tags[color];
  return (
    <View style={{ padding: 12, borderRadius: radius.round, backgroundColor: fill }}>
      <Icon name={icon} size={24} />
    </View>
  );
}
