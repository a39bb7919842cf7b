import equal from 'fast-deep-equal';
import { useState, type ReactNode } from 'react';
import type { EntryFields } from '../../core/diary/Diary';
import type { Form } from '../../core/diary/form';
import { Screen } from '../../ui/Screen';
import { useRoutes } from '../routes';
import { useAttempt } from '../useAttempt';
import { useUnsaved } from '../useUnsaved';
import { EntryForm, type EntryFormProps } from './EntryForm';
import { SaveButton } from './SaveButton';

interface Props extends Pick<EntryFormProps, 'question' | 'omit'> {
  title: string;
  initial: Form;
  onSave: (fields: EntryFields) => void;
  /** Above the fields. */
  children?: ReactNode;
}

/** An entry's fields, with Save. It closes once they are stored, and asks before dropping them. */
export function FormScreen({ title, initial, onSave, children, ...formProps }: Props): ReactNode {
  const navigation = useRoutes();
  const attempt = useAttempt();
  const [form, setForm] = useState(initial);
  const { question, close } = useUnsaved(!equal(form, initial));

  const save = (fields: EntryFields): void => {
    if (attempt(() => onSave(fields))) close();
  };

  return (
    <Screen
      title={title}
      onBack={() => navigation.goBack()}
      footer={<SaveButton form={form} onSave={save} />}
    >
      {children}
      <EntryForm
        {...formProps}
        form={form}
        onChange={(changes) => setForm((before) => ({ ...before, ...changes }))}
      />
      {question}
    </Screen>
  );
}
