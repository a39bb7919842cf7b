import type { ReactNode } from 'react';
import { Screen } from '../../ui/Screen';

export function ExerciseScreen(): ReactNode {
  return <Screen title="Exercise">{null}</Screen>;
}
