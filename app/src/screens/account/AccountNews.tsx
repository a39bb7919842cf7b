import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { Button, TextButton } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/layout';
import { Problem } from '../../ui/Problem';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { useCore } from '../context';
import { useRoutes } from '../routes';
import { useDateOf } from './useDateOf';
import { useRequest } from './useRequest';

/** A card for when the diary has lost its account, or is about to. */
export const AccountNews = observer(function AccountNews() {
  const { account } = useCore();
  const navigation = useRoutes();

  if (account.status?.erasureAt) return <ErasureNotice at={account.status.erasureAt} />;
  if (account.standing === 'deleted') {
    return (
      <OnlyHere title="This account was deleted">
        <TextButton
          tone="urgent"
          label="Erase it"
          spoken="Erase it from this phone"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </OnlyHere>
    );
  }
  return (
    account.standing === 'visiting' && (
      <OnlyHere title="Opened without the server">
        <TextButton label="Back to sign-in" onPress={() => void account.endVisit()} />
      </OnlyHere>
    )
  );
});

function OnlyHere({ title, children }: { title: string; children: ReactNode }): ReactNode {
  const navigation = useRoutes();
  return (
    <Card soft title={title} gap={4} style={{ paddingBottom: 4 }}>
      <Text variant="small">
        Nothing is being backed up. You can still watch and export what this phone holds.
      </Text>
      <Row wrap gap={24} style={{ rowGap: 0 }}>
        <TextButton label="Export my diary" onPress={() => navigation.navigate('Export')} />
        {children}
      </Row>
    </Card>
  );
}

function ErasureNotice({ at }: { at: string }): ReactNode {
  const { account, notices } = useCore();
  const dateOf = useDateOf();
  const { urgent } = useTheme();
  const { busy, complaint, run } = useRequest();
  const cancel = () =>
    run(async () => {
      await account.signedIn?.cancelErasure();
      notices.info('Your account will be kept.');
    });

  return (
    <Card title="Your account is due to be erased" style={{ borderColor: urgent }}>
      <Text variant="small">
        Whoever runs your server was asked to erase this account and its backup on {dateOf(at)}. If
        you do not want that, you can stop it here.
      </Text>
      <Problem>{complaint.form}</Problem>
      <Button label="Keep my account" busy={busy} onPress={cancel} />
    </Card>
  );
}
