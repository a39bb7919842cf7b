import { useState, type ReactNode } from 'react';
import { ageIdentity } from '../../core/encryption/ageIdentity';
import { Card } from '../../ui/Card';
import { InfoRow } from '../../ui/InfoRow';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useCore } from '../context';
import { useRoutes } from '../routes';
import { CopyButton } from './CopyButton';
import { PasswordGate } from './PasswordGate';

const TITLE = 'Backup key';

export function BackupKeyScreen(): ReactNode {
  const { owner } = useCore().account.diary;
  const navigation = useRoutes();
  const [identity, setIdentity] = useState<string | null>(null);

  if (identity === null) {
    return (
      <PasswordGate
        title={TITLE}
        reason="This key opens your backed-up files without the app, so enter your password to see it."
        onPass={() => setIdentity(owner && ageIdentity(owner.root))}
      />
    );
  }
  return (
    <Screen title={TITLE} onBack={() => navigation.goBack()}>
      <Text tone="muted">
        Your backup is in an open format called age. With this identity and your files from the
        server, you can open every video even if this app is gone.
      </Text>
      <Card style={{ paddingTop: 24, paddingBottom: 4 }}>
        <Text variant="label" centered selectable>
          {identity}
        </Text>
        <CopyButton text={identity} />
      </Card>
      <Card soft>
        <InfoRow icon="laptop-outline">
          {'Save it as key.txt on a computer, then run:\nage -d -i key.txt -o video.mp4 FILE'}
        </InfoRow>
        <InfoRow icon="eye-off-outline">
          Keep it to yourself. It never changes, even when your password does.
        </InfoRow>
      </Card>
    </Screen>
  );
}
