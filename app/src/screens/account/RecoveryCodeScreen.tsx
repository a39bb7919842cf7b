import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import type { Preferences } from '../../core/diary/records';
import { Button, TextButton } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Confirm } from '../../ui/Confirm';
import { InfoRow } from '../../ui/InfoRow';
import { Row } from '../../ui/layout';
import { Problem } from '../../ui/Problem';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useCore, useSession } from '../context';
import { useRoutes } from '../routes';
import { useAttempt } from '../useAttempt';
import { useMountEffect } from '../useMountEffect';
import { CopyButton } from './CopyButton';
import { isFirstOffer } from './isFirstOffer';
import { PasswordGate } from './PasswordGate';
import { useRequest } from './useRequest';

const TITLE = 'Recovery code';

export const RecoveryCodeScreen = observer(function RecoveryCodeScreen() {
  const { signedIn } = useCore().account;
  const session = useSession();
  const navigation = useRoutes();
  const attempt = useAttempt();
  const [firstOffer] = useState(isFirstOffer(session));
  const [password, setPassword] = useState<string | null>(null);
  const [replacing, setReplacing] = useState(false);
  const { busy, complaint, run } = useRequest();

  const mark = (recoveryCode: Preferences['recoveryCode']) =>
    attempt(() => session.diary.setPreferences({ recoveryCode }));
  useMountEffect(() => {
    if (firstOffer) mark('later');
  });

  if (!firstOffer && password === null) {
    const reason = 'This code can open your diary, so enter your password to see it.';
    return <PasswordGate title={TITLE} reason={reason} onPass={setPassword} />;
  }

  const code = signedIn?.recoveryCode();
  const replace = (password: string) =>
    run(async () => {
      // First, because the old code stops working even if the reply is lost.
      mark('later');
      await signedIn?.replaceRecoveryCode(password);
      setReplacing(false);
    });

  return (
    <Screen
      title={TITLE}
      onBack={() => navigation.goBack()}
      footer={
        code && (
          <Button label="I have saved it" onPress={() => mark('saved') && navigation.goBack()} />
        )
      }
    >
      <Text tone="muted">
        If you ever forget your password, this code and your email open your diary on any phone.
      </Text>
      {code ? (
        <CodeCard code={code} />
      ) : (
        <Problem>The server’s copy of your code is damaged. Make a new one.</Problem>
      )}
      <Card soft>
        <InfoRow icon="create-outline">
          Write it down, or keep it in a password manager: somewhere that is not only this phone.
        </InfoRow>
        <InfoRow icon="eye-off-outline">
          Keep it to yourself. It is as good as your password.
        </InfoRow>
      </Card>
      {password !== null && (
        <TextButton label="Make a new code" onPress={() => setReplacing(true)} />
      )}
      {password !== null && replacing && (
        <Confirm
          title="Make a new code?"
          message="The code you have now will stop working, so you will need to save the new one."
          confirmLabel="Replace my code"
          busy={busy}
          onConfirm={() => replace(password)}
          onCancel={() => setReplacing(false)}
        >
          <Problem>{complaint.form ?? complaint.password}</Problem>
        </Confirm>
      )}
    </Screen>
  );
});

function CodeCard({ code }: { code: string }): ReactNode {
  return (
    <Card style={{ paddingTop: 24, paddingBottom: 4 }}>
      <Row wrap gap={0} style={{ justifyContent: 'center', rowGap: 12 }}>
        {code.split('-').map((group, index) => (
          <Text
            key={index}
            variant="strong"
            centered
            style={{ minWidth: '25%', paddingHorizontal: 4, fontSize: 18, letterSpacing: 1 }}
          >
            {group}
          </Text>
        ))}
      </Row>
      <CopyButton text={code} />
    </Card>
  );
}
