import { useState, type ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { Problem } from '../../ui/Problem';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useCore } from '../context';
import { useRoutes } from '../routes';
import { ForgotPasswordButton, NewPasswordField, PasswordField } from './fields';
import { ForgottenPassword } from './ForgottenPassword';
import { useRequest } from './useRequest';

export function ChangePasswordScreen(): ReactNode {
  const { account, notices } = useCore();
  const navigation = useRoutes();
  const [forgotten, setForgotten] = useState(false);
  const [current, setCurrent] = useState('');
  const [password, setPassword] = useState('');
  const { busy, complaint, run, changing } = useRequest();
  const leave = () => navigation.goBack();

  const submit = () =>
    run(async () => {
      await account.signedIn?.changePassword(current, password);
      notices.info('Your new password is set.');
      leave();
    });

  if (forgotten) return <ForgottenPassword onBack={() => setForgotten(false)} onDone={leave} />;
  return (
    <Screen
      title="Change password"
      onBack={leave}
      footer={
        <>
          <Problem>{complaint.form}</Problem>
          <Button label="Set new password" busy={busy} onPress={submit} />
        </>
      }
    >
      <Text tone="muted">
        Your diary and your recovery code stay as they are. Your other phones stay signed in, unless
        you sign them out in Settings.
      </Text>
      <PasswordField
        label="Current password"
        value={current}
        error={complaint.password}
        onChangeText={changing(setCurrent)}
      />
      <NewPasswordField
        value={password}
        error={complaint.newPassword}
        onChangeText={changing(setPassword)}
        onSubmitEditing={submit}
      />
      <ForgotPasswordButton onPress={() => setForgotten(true)} />
    </Screen>
  );
}
