import { usePreventRemove } from '@react-navigation/native';
import equal from 'fast-deep-equal';
import { useEffect, useState, type ReactNode } from 'react';
import type { EntryFields } from '../../core/diary/Diary';
import type { Form } from '../../core/diary/form';
import { Confirm } from '../../ui/Confirm';
import { Screen } from '../../ui/Screen';
import { useRoutes } from '../routes';
import { useAttempt } from '../useAttempt';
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
  const [stage, setStage] = useState<'editing' | 'asking' | 'done'>('editing');

  usePreventRemove(stage !== 'done' && !equal(form, initial), () => setStage('asking'));
  useEffect(() => {
    if (stage === 'done') navigation.goBack();
  }, [stage, navigation]);

  const save = (fields: EntryFields): void => {
    if (attempt(() => onSave(fields))) setStage('done');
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
      {stage === 'asking' && (
        <Confirm
          urgent
          title="Leave without saving?"
          message="What you have just entered will not be kept."
          confirmLabel="Leave"
          cancelLabel="Keep editing"
          onConfirm={() => setStage('done')}
          onCancel={() => setStage('editing')}
        />
      )}
    </Screen>
  );
}
