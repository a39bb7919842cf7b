import type { ReactNode } from 'react';
import { Screen } from '../../ui/Screen';

export function ExercisesScreen(): ReactNode {
  return <Screen title="Exercises">{null}</Screen>;
}
