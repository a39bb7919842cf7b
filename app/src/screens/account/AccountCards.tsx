import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { TextButton } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useCore, useSession } from '../context';
import { useRoutes } from '../routes';
import { useAttempt } from '../useAttempt';
import { AccountNews } from './AccountNews';
import { isFirstOffer } from './isFirstOffer';

/** What Diary has to say about the account. None of it stands in the user's way. */
export function AccountCards(): ReactNode {
  return (
    <>
      <AccountNews />
      <RecoveryOffer />
    </>
  );
}

const RecoveryOffer = observer(function RecoveryOffer() {
  const { account } = useCore();
  const session = useSession();
  const navigation = useRoutes();
  const attempt = useAttempt();
  const { diary } = session;
  if (account.standing !== 'connected' || diary.months.length === 0 || !isFirstOffer(session)) {
    return null;
  }

  return (
    <Card soft gap={0} style={{ paddingBottom: 4 }}>
      <Text variant="strong">A spare key for your diary</Text>
      <Text variant="small">A recovery code lets you back in if you forget your password.</Text>
      <Row wrap gap={24} style={{ rowGap: 0 }}>
        <TextButton label="Show my code" onPress={() => navigation.navigate('RecoveryCode')} />
        <TextButton
          tone="muted"
          label="Not now"
          onPress={() => attempt(() => diary.setPreferences({ recoveryCode: 'later' }))}
        />
      </Row>
    </Card>
  );
});
