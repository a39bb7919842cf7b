import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactNode } from 'react';
import type { Tone } from './Text';
import { useTheme } from './theme';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Decoration only: whatever holds it carries the spoken name. */
export function Icon({ name, size = 22, tone = 'text' }: Props): ReactNode {
  return <Ionicons aria-hidden name={name} size={size} color={useTheme()[tone]} />;
}
