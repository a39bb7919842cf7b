import { useState, type ReactNode } from 'react';
import { Button, TextButton } from '../../ui/Button';
import { Problem } from '../../ui/Problem';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { useRequest } from '../account/useRequest';
import { useCore } from '../context';

interface Props {
  /** Otherwise the server wants an invitation. */
  mailed: boolean;
  email: string;
  password: string;
  onClose: () => void;
}

/** Finishes a sign-up for which the server has asked for a code. */
export function CodeSheet({ mailed, email, password, onClose }: Props): ReactNode {
  const { account } = useCore();
  const [code, setCode] = useState('');
  const { busy, failure, complaint, run, changing } = useRequest({ 'mailed-code-required': {} });
  const ready = code.trim() !== '';
  const submit = () => ready && run(() => account.signUp(email, password, code));

  return (
    <Sheet
      title={mailed ? 'Check your email' : 'Enter your invitation'}
      onClose={onClose}
      footer={
        <>
          <Button label="Continue" busy={busy} disabled={!ready} onPress={submit} />
          {mailed && (
            <TextButton
              label="Send it again"
              onPress={() => run(() => account.signUp(email, password))}
            />
          )}
        </>
      }
    >
      <Text tone="muted">
        {mailed
          ? `A message is on its way to ${email.trim()}. Enter its code to finish.`
          : `This server admits people by invitation. Whoever runs it can give you a code for ${email.trim()}.`}
      </Text>
      <TextField
        label={mailed ? 'Code' : 'Invitation code'}
        inputMode="numeric"
        autoComplete="one-time-code"
        limit={100}
        value={code}
        error={complaint.code}
        hint={
          failure === 'mailed-code-required' ? 'Sent. It may be in your junk folder.' : undefined
        }
        onChangeText={changing(setCode)}
        onSubmitEditing={submit}
      />
      <Problem>{complaint.form ?? complaint.email}</Problem>
    </Sheet>
  );
}
