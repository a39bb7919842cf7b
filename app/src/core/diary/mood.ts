import type { Entry } from './records';

export type Mood = Entry['mood'];

export const moods: readonly Mood[] = [1, 2, 3, 4, 5];

export const moodWords: Record<Mood, string> = {
  1: 'Very low',
  2: 'Low',
  3: 'Okay',
  4: 'Good',
  5: 'Very good',
};

export const moodEmoji: Record<Mood, string> = { 1: '😞', 2: '😕', 3: '😐', 4: '🙂', 5: '😄' };
