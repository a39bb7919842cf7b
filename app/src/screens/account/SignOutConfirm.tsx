import { observer } from 'mobx-react-lite';
import { useEffect } from 'react';
import { counted } from '../../core/diary/text';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Confirm } from '../../ui/Confirm';
import { InfoRow } from '../../ui/InfoRow';
import { Problem } from '../../ui/Problem';
import { useCore, useSession } from '../context';
import { useRoutes } from '../routes';
import { useRequest } from './useRequest';

export const SignOutConfirm = observer(function SignOutConfirm({
  onClose,
}: {
  onClose: () => void;
}) {
  const { account } = useCore();
  const { backup, diary, drafts } = useSession();
  const navigation = useRoutes();
  const { busy, complaint, run } = useRequest();
  const waitingCount = backup.waitingCount + drafts.all.length;
  const connected = account.standing === 'connected';
  // Sends the last edits while the user reads.
  useEffect(() => backup.syncQuietly(), [backup]);

  return (
    <Confirm
      title="Sign out?"
      message="Your diary stays on this phone, out of sight. You will need your password to open it again."
      confirmLabel="Sign out"
      busy={busy}
      onConfirm={() => run(() => account.signOut())}
      onCancel={onClose}
    >
      {connected && (waitingCount > 0 || !backup.reachable || backup.problem !== null) && (
        <Card>
          <InfoRow urgent icon="cloud-offline-outline">
            {waitingCount > 0
              ? `${counted(waitingCount, 'clip exists', 'clips exist')} only on this phone.`
              : 'Your latest changes may exist only on this phone.'}{' '}
            Backing up stops until you sign in here again.
          </InfoRow>
        </Card>
      )}
      {connected && diary.preferences.recoveryCode !== 'saved' && (
        <Card gap={12}>
          <InfoRow urgent icon="key-outline">
            You have not saved a recovery code. If you forget your password after signing out,
            nobody can let you back in.
          </InfoRow>
          <Button
            kind="secondary"
            label="Get my recovery code"
            onPress={() => {
              onClose();
              navigation.navigate('RecoveryCode');
            }}
          />
        </Card>
      )}
      <Problem>{complaint.form}</Problem>
    </Confirm>
  );
});
