import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { InfoRow } from '../../ui/InfoRow';
import { ChoiceRow, List } from '../../ui/List';
import { Problem } from '../../ui/Problem';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { useCore } from '../context';
import { EmailField, NewPasswordField } from './fields';
import { useRequest } from './useRequest';

interface Props {
  typedEmail?: string;
  onBack: () => void;
  onDone?: () => void;
}

/** Sets a new password without the old one, from Welcome, Settings or the lock. */
export const ForgottenPassword = observer(function ForgottenPassword({
  typedEmail = '',
  onBack,
  onDone,
}: Props) {
  const { account, lock, notices, waysBack } = useCore();
  const { slotHolder } = waysBack;
  const [withCode, setWithCode] = useState(slotHolder === null || lock.needsPassword);
  const [email, setEmail] = useState(typedEmail);
  const [code, setCode] = useState('');
  const [password, setPassword] = useState('');
  const { busy, failure, complaint, run, changing } = useRequest({
    'wrong-credentials': withCode
      ? { code: 'That code does not belong to this email, or a newer one has replaced it.' }
      : { form: 'The server no longer knows this phone.' },
  });
  const knownEmail = (!withCode || account.standing === 'connected') && account.signedIn?.email;
  const serverWillNot = failure === 'wrong-credentials' || failure === 'unreachable';

  const choose = changing(setWithCode);
  const submit = () =>
    run(async () => {
      await waysBack.resetPassword(knownEmail || email, password, withCode ? code : null);
      notices.info('Your new password is set.');
      onDone?.();
    });

  return (
    <Screen
      title="Forgotten password"
      onBack={onBack}
      footer={
        <>
          <Problem>{complaint.form}</Problem>
          {!withCode && serverWillNot && account.standing === 'refused' && (
            <Button
              kind="secondary"
              label="Open the diary without the server"
              onPress={() => run(() => waysBack.visitAfterUnlock())}
            />
          )}
          <Button label="Set new password" busy={busy} onPress={submit} />
        </>
      }
    >
      <Text tone="muted">
        {slotHolder
          ? 'It happens. Choose how to show that it is you, and your diary stays as it is.'
          : 'It happens. With your recovery code you can set a new one, and your diary stays as it is.'}
      </Text>
      {slotHolder && (
        <List>
          <ChoiceRow
            role="radio"
            icon="finger-print"
            title="Unlock this phone"
            detail="With your face, fingerprint or passcode"
            checked={!withCode}
            onPress={() => choose(false)}
          />
          <ChoiceRow
            role="radio"
            icon="key-outline"
            title="Use my recovery code"
            checked={withCode}
            onPress={() => choose(true)}
          />
        </List>
      )}
      {!knownEmail && (
        <EmailField value={email} error={complaint.email} onChangeText={changing(setEmail)} />
      )}
      {withCode && (
        <TextField
          label="Recovery code"
          hint="Eight groups of four. Capitals and dashes do not matter."
          multiline
          style={{ minHeight: 72 }}
          autoCapitalize="characters"
          autoCorrect={false}
          value={code}
          error={complaint.code}
          onChangeText={changing(setCode)}
        />
      )}
      <NewPasswordField
        value={password}
        error={complaint.newPassword}
        onChangeText={changing(setPassword)}
        onSubmitEditing={submit}
      />
      {!slotHolder && (
        <Card title="No recovery code?" style={{ marginTop: 8 }}>
          <InfoRow icon="phone-portrait-outline">
            Another phone that is still signed in can set a new password, under Change password in
            Settings.
          </InfoRow>
          <InfoRow icon="mail-outline">
            Without either, nobody can open the backup. Whoever runs your server can erase the
            account, so that you can use your email again after seven days.
          </InfoRow>
        </Card>
      )}
    </Screen>
  );
});
