import { exerciseById, type Exercise } from '../exercises/catalogue';
import type { Subject } from './Draft';

const message = {
  title: 'A message from you',
  prompts: ['What would you want to hear on a hard night?'],
};

/** What is shown over the camera: every prompt of the exercise, or the one that was chosen. */
export function promptsFor({
  exerciseId,
  promptIndex,
  asMessage,
}: Subject): Pick<Exercise, 'title' | 'prompts'> | null {
  const exercise = exerciseById(exerciseId ?? null);
  if (!exercise) return asMessage ? message : null;
  const chosen = exercise.prompts[promptIndex ?? -1];
  return { title: exercise.title, prompts: chosen === undefined ? exercise.prompts : [chosen] };
}
