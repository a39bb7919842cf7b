import type { AccountStatus } from '@diary/protocol';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { Button, TextButton } from '../../ui/Button';
import { Confirm } from '../../ui/Confirm';
import { EmptyState } from '../../ui/EmptyState';
import { List, ListRow } from '../../ui/List';
import { Problem } from '../../ui/Problem';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useCore } from '../context';
import { useDateOf } from './useDateOf';
import { useRoutes } from '../routes';
import { useMountEffect } from '../useMountEffect';
import { useRequest } from './useRequest';

type Phone = AccountStatus['devices'][number];

export const PhonesScreen = observer(function PhonesScreen() {
  const { signedIn, status } = useCore().account;
  const navigation = useRoutes();
  const dateOf = useDateOf();
  const [leaving, setLeaving] = useState<Phone | null>(null);
  const { complaint, run } = useRequest();
  const load = () => run(async () => signedIn?.refreshStatus());
  useMountEffect(load);

  const isThis = ({ id }: Phone) => id === signedIn?.record.deviceId;
  const lastUsed = (phone: Phone) => `Last used ${dateOf(phone.lastSeenAt)}`;

  return (
    <Screen title="Signed-in phones" onBack={() => navigation.goBack()}>
      {complaint.form ? (
        <EmptyState
          icon="cloud-offline-outline"
          title="Your phones could not be listed"
          detail={complaint.form}
        >
          <Button label="Try again" onPress={load} />
        </EmptyState>
      ) : status ? (
        <>
          <Text tone="muted">
            Each of these can open your diary. Sign out any that you have lost or do not recognise.
          </Text>
          <List>
            {status.devices.filter(isThis).map(({ id, name }) => (
              <ListRow key={id} icon="phone-portrait" title={name} detail="This phone" />
            ))}
            {status.devices
              .filter((phone) => !isThis(phone))
              .map((phone) => (
                <ListRow
                  key={phone.id}
                  icon="phone-portrait-outline"
                  title={phone.name}
                  detail={lastUsed(phone)}
                >
                  <TextButton
                    small
                    label="Sign out"
                    spoken={`Sign out ${phone.name}, ${lastUsed(phone)}`}
                    onPress={() => setLeaving(phone)}
                  />
                </ListRow>
              ))}
          </List>
        </>
      ) : (
        <EmptyState title="Finding your phones…" />
      )}
      {leaving && <SignOutPhone phone={leaving} onClose={() => setLeaving(null)} />}
    </Screen>
  );
});

function SignOutPhone({ phone, onClose }: { phone: Phone; onClose: () => void }): ReactNode {
  const { account } = useCore();
  const { busy, complaint, run } = useRequest();
  return (
    <Confirm
      title={`Sign out ${phone.name}?`}
      message="It loses your backup at once, and closes your diary when it is next online. If someone else may have used it, also change your password and make a new recovery code."
      confirmLabel="Sign it out"
      busy={busy}
      onConfirm={() => run(async () => account.signedIn?.signOutPhone(phone.id).then(onClose))}
      onCancel={onClose}
    >
      <Problem>{complaint.form}</Problem>
    </Confirm>
  );
}
