import type { ReactNode } from 'react';
import type { Form } from '../../core/diary/form';
import { limits } from '../../core/diary/text';
import { Column } from '../../ui/layout';
import { SwitchRow } from '../../ui/List';
import { MoodPicker } from '../../ui/MoodPicker';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { TagInput } from './TagInput';

export interface EntryFormProps {
  form: Form;
  onChange: (changes: Partial<Form>) => void;
  question?: string;
  /** A field that this screen can do without. */
  omit?: 'title' | 'note';
}

/** The fields that Review, Check-in and editing share. */
export function EntryForm({
  form,
  onChange,
  question = 'How are you feeling?',
  omit,
}: EntryFormProps): ReactNode {
  return (
    <>
      <Column gap={4}>
        <Text variant="heading">{question}</Text>
        <MoodPicker value={form.mood} onChange={(mood) => onChange({ mood })} />
      </Column>
      {omit !== 'title' && (
        <TextField
          label="Title"
          placeholder="Title (optional)"
          value={form.title}
          limit={limits.title}
          enterKeyHint="done"
          onChangeText={(title) => onChange({ title })}
        />
      )}
      <TagInput tagNames={form.tagNames} tagText={form.tagText} onChange={onChange} />
      {omit !== 'note' && (
        <TextField
          label="Note"
          placeholder="Note (optional)"
          value={form.note}
          limit={limits.note}
          multiline
          onChangeText={(note) => onChange({ note })}
        />
      )}
      <SwitchRow
        title="Private"
        detail="Covered in Diary, left out of playlists"
        value={form.private}
        onChange={(value) => onChange({ private: value })}
      />
    </>
  );
}
