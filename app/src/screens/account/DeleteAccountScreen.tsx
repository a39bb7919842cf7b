import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Confirm } from '../../ui/Confirm';
import { Problem } from '../../ui/Problem';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useCore } from '../context';
import { useRoutes } from '../routes';
import { PasswordField } from './fields';
import { useRequest } from './useRequest';

const everywhere = {
  title: 'Delete all data',
  what: 'This deletes your account, with every video, entry and tag and your crisis plan, from the server and from this phone.',
  question: 'Delete your account and diary?',
  confirmLabel: 'Delete for good',
  done: 'Your account and diary have been deleted.',
};

/** For a diary that no longer has a server to ask. */
const onThisPhone: typeof everywhere = {
  title: 'Erase from this phone',
  what: 'This erases every video, entry and tag and your crisis plan from this phone, which may hold the only copy. It changes nothing on a server.',
  question: 'Erase this diary?',
  confirmLabel: 'Erase for good',
  done: 'The diary has been erased from this phone.',
};

export const DeleteAccountScreen = observer(function DeleteAccountScreen() {
  const { account, device, notices } = useCore();
  const navigation = useRoutes();
  const [onServer] = useState(account.standing === 'connected');
  const [password, setPassword] = useState('');
  const [asking, setAsking] = useState(false);
  const { busy, complaint, run, changing } = useRequest();
  const words = onServer ? everywhere : onThisPhone;
  const offline = onServer && !device.online;

  const carryOut = () =>
    run(async () => {
      setAsking(false);
      await (onServer ? account.deleteAll(password) : account.eraseFromPhone());
      notices.info(words.done);
    });

  return (
    <Screen
      title={words.title}
      onBack={() => navigation.goBack()}
      footer={
        <>
          <Problem>
            {offline ? 'Go online first, so that your backup is deleted too.' : complaint.form}
          </Problem>
          <Button
            kind="urgent"
            label={words.title}
            busy={busy}
            disabled={offline || (onServer && password === '')}
            onPress={() => setAsking(true)}
          />
        </>
      }
    >
      <Text tone="muted">{words.what}</Text>
      <Card title="Keep a copy first?">
        <Text variant="small" tone="muted">
          An export gives you your videos as ordinary files, with everything that you wrote.
        </Text>
        <Button
          kind="secondary"
          icon="download-outline"
          label="Export first"
          onPress={() => navigation.navigate('Export')}
        />
      </Card>
      {onServer && (
        <PasswordField
          value={password}
          hint="Enter your password to show that it is you."
          error={complaint.password}
          onChangeText={changing(setPassword)}
        />
      )}
      {asking && (
        <Confirm
          urgent
          title={words.question}
          message="Nobody can bring it back. If you are not sure, it can wait for another day."
          confirmLabel={words.confirmLabel}
          cancelLabel="Keep my diary"
          onConfirm={carryOut}
          onCancel={() => setAsking(false)}
        />
      )}
    </Screen>
  );
});
