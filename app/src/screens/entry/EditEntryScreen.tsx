import equal from 'fast-deep-equal';
import { useState, type ReactNode } from 'react';
import type { EntryFields } from '../../core/diary/Diary';
import { blankForm, type Form } from '../../core/diary/form';
import { useSession } from '../context';
import type { ScreenProps } from '../routes';
import { FormScreen } from './FormScreen';

export function EditEntryScreen({ route }: ScreenProps<'EditEntry'>): ReactNode {
  const { diary } = useSession();
  const { id } = route.params;
  const [initial] = useState((): Form => {
    const entry = diary.entry(id);
    return entry
      ? { ...entry, tagNames: diary.tags.of(entry).map(({ name }) => name), tagText: '' }
      : blankForm;
  });

  /** Only what was changed here, so that an edit which came from another phone meanwhile stands. */
  const save = (fields: EntryFields): void => {
    const changed = Object.entries(fields).filter(
      ([name, value]) => !equal(value, initial[name as keyof Form]),
    );
    diary.edit(id, Object.fromEntries(changed));
  };

  return (
    <FormScreen title="Edit" question="How were you feeling?" initial={initial} onSave={save} />
  );
}
