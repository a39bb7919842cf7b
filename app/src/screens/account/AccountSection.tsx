import { observer } from 'mobx-react-lite';
import { counted } from '../../core/diary/text';
import { List, ListRow } from '../../ui/List';
import { useCore, useSession } from '../context';
import { useRoutes } from '../routes';
import { AccountNews } from './AccountNews';
import { serverName } from './serverName';

export const AccountSection = observer(function AccountSection() {
  const { account } = useCore();
  const { preferences } = useSession().diary;
  const navigation = useRoutes();
  const { owner } = account.diary;

  return (
    <>
      <AccountNews />
      <List title="Account">
        {owner && (
          <ListRow
            icon="person-circle-outline"
            title={owner.email}
            detail={`Server: ${serverName(owner.address)}`}
          />
        )}
        {account.standing === 'connected' && (
          <>
            <ListRow
              icon="key-outline"
              title="Recovery code"
              detail={
                preferences.recoveryCode === 'saved'
                  ? 'Your way back in if you forget your password'
                  : 'Not written down yet'
              }
              onPress={() => navigation.navigate('RecoveryCode')}
            />
            <ListRow
              icon="keypad-outline"
              title="Change password"
              onPress={() => navigation.navigate('ChangePassword')}
            />
            <ListRow
              icon="phone-portrait-outline"
              title="Signed-in phones"
              detail={account.status ? counted(account.status.devices.length, 'phone') : undefined}
              onPress={() => navigation.navigate('Phones')}
            />
          </>
        )}
        <ListRow
          icon="document-lock-outline"
          title="Backup key"
          detail="Opens your backup without this app"
          onPress={() => navigation.navigate('BackupKey')}
        />
      </List>
    </>
  );
});
