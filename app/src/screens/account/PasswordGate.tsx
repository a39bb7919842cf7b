import { useEffect, useState, type ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { Problem } from '../../ui/Problem';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useCore } from '../context';
import { useRoutes } from '../routes';
import { PasswordField } from './fields';
import { useRequest } from './useRequest';

interface Props {
  title: string;
  reason: string;
  onPass: (password: string) => void;
}

/** Stands before a secret, so that holding the unlocked phone is not enough to take it. */
export function PasswordGate({ title, reason, onPass }: Props): ReactNode {
  const { account } = useCore();
  const navigation = useRoutes();
  const [password, setPassword] = useState('');
  const { busy, complaint, run, changing } = useRequest();
  // Another phone may have changed the password or the code.
  useEffect(() => void account.refreshStatus(), [account]);

  const submit = () =>
    run(async () => {
      await account.diary.requirePassword(password);
      onPass(password);
    });

  return (
    <Screen
      title={title}
      onBack={() => navigation.goBack()}
      footer={
        <>
          <Problem>{complaint.form}</Problem>
          <Button label="Continue" busy={busy} onPress={submit} />
        </>
      }
    >
      <Text tone="muted">{reason}</Text>
      <PasswordField
        value={password}
        error={complaint.password}
        onChangeText={changing(setPassword)}
        onSubmitEditing={submit}
      />
    </Screen>
  );
}
