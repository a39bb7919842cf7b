import { useState, type ReactNode } from 'react';
import type { EntryFields } from '../../core/diary/Diary';
import { fieldsOf, type Form } from '../../core/diary/form';
import { Button } from '../../ui/Button';
import { Problem } from '../../ui/Problem';

/** Never disabled: pressed too early, it says what is missing. */
export function SaveButton({
  form,
  onSave,
}: {
  form: Form;
  onSave: (fields: EntryFields) => void;
}): ReactNode {
  const [pressed, setPressed] = useState(false);
  const fields = fieldsOf(form);
  return (
    <>
      <Problem>{pressed && !fields && 'Choose a mood first. The nearest one will do.'}</Problem>
      <Button label="Save" onPress={() => (fields ? onSave(fields) : setPressed(true))} />
    </>
  );
}
