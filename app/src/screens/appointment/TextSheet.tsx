import { useState, type ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { TextField } from '../../ui/TextField';
import { useAttempt } from '../useAttempt';

interface Props {
  title: string;
  label: string;
  initial: string;
  limit: number;
  onSave: (text: string) => void;
  onClose: () => void;
  /** Under Save. */
  children?: ReactNode;
}

/** Edits one text. Closing it saves too, so that a stray tap loses nothing. */
export function TextSheet({
  title,
  initial,
  onSave,
  onClose,
  children,
  ...field
}: Props): ReactNode {
  const attempt = useAttempt();
  const [text, setText] = useState(initial);
  const save = (): void => {
    if (attempt(() => onSave(text))) onClose();
  };
  return (
    <Sheet
      title={title}
      onClose={save}
      footer={
        <>
          <Button label="Save" onPress={save} />
          {children}
        </>
      }
    >
      <TextField {...field} multiline value={text} onChangeText={setText} />
    </Sheet>
  );
}
