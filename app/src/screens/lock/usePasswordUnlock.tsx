import { useState, type ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { PasswordField } from '../account/fields';
import { useRequest } from '../account/useRequest';
import { useCore } from '../context';

/** The two halves of the form that stands in for the phone's own unlock. */
export function usePasswordUnlock(label: string): { field: ReactNode; button: ReactNode } {
  const { lock } = useCore();
  const [password, setPassword] = useState('');
  const { busy, complaint, run, changing } = useRequest();
  const submit = () => run(() => lock.enterPassword(password));
  return {
    field: (
      <PasswordField
        value={password}
        hint="This phone no longer has a passcode, so use your account password."
        error={complaint.password ?? complaint.form}
        onChangeText={changing(setPassword)}
        onSubmitEditing={submit}
      />
    ),
    button: <Button label={label} busy={busy} onPress={submit} />,
  };
}
