import type { EntryFields } from './Diary';
import type { Mood } from './mood';
import { fold, limits, oneLine } from './text';

/** An entry as it is being filled in. */
export type Form = Omit<EntryFields, 'mood'> & {
  readonly mood: Mood | null;
  /** What is in the tag box, and not a tag yet. */
  readonly tagText: string;
};

export const blankForm: Form = {
  mood: null,
  title: '',
  note: '',
  private: false,
  tagNames: [],
  tagText: '',
};

export function withTag(tagNames: readonly string[], typed: string): readonly string[] {
  const isNew = fold(typed) !== '' && !tagNames.some((name) => fold(name) === fold(typed));
  return isNew && tagNames.length < limits.tagsPerEntry ? [...tagNames, oneLine(typed)] : tagNames;
}

/** Null until it has a mood. Text left in the tag box becomes a tag. */
export function fieldsOf(form: Form): EntryFields | null {
  const { mood, title, note, tagNames, tagText } = form;
  return mood && { mood, title, note, private: form.private, tagNames: withTag(tagNames, tagText) };
}
