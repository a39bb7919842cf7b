import { isClip, type Entry } from '../../core/diary/records';
import { exerciseById } from '../../core/exercises/catalogue';

/** The title that lists show. A private entry gets a generic one. */
export function getEntryTitle(entry: Entry): string {
  if (entry.private) return isClip(entry) ? 'Private clip' : 'Private check-in';
  const defaultTitle = isClip(entry) ? 'Free recording' : 'Check-in';
  return entry.title || exerciseById(entry.exerciseId)?.title || defaultTitle;
}
