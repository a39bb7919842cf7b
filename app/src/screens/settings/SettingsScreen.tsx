import { observer } from 'mobx-react-lite';
import { List, ListRow, SwitchRow } from '../../ui/List';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { AccountSection } from '../account/AccountSection';
import { LeavingSection } from '../account/LeavingSection';
import { useFormats, useSession } from '../context';
import { HelpLink } from '../HelpLink';
import { LockRow } from '../lock/LockRow';
import { ReminderRow } from '../reminder/ReminderRow';
import { useRoutes } from '../routes';
import { TransferRows } from '../transfer/TransferRows';
import { useAttempt } from '../useAttempt';
import { backupSummary } from './backupSummary';
import { StorageRow } from './StorageRow';

export const SettingsScreen = observer(function SettingsScreen() {
  const session = useSession();
  const formats = useFormats();
  const navigation = useRoutes();
  const attempt = useAttempt();
  const { device } = session;

  return (
    <Screen title="Settings" action={<HelpLink />}>
      <AccountSection />
      <List title="Your diary">
        <LockRow />
        <ReminderRow />
        <ListRow
          icon="heart-outline"
          title="My plan and people"
          detail="What waits for you on Help now"
          onPress={() => navigation.navigate('CrisisPlan')}
        />
        <ListRow
          icon="pricetags-outline"
          title="Tags"
          detail="Rename, merge and delete"
          onPress={() => navigation.navigate('Tags')}
        />
      </List>
      <List title="Backup">
        <ListRow
          icon="cloud-done-outline"
          title="Backup and space"
          detail={backupSummary(session, formats)}
          onPress={() => navigation.navigate('Backup')}
        />
        <StorageRow />
        <SwitchRow
          icon="wifi-outline"
          title="Upload on Wi-Fi only"
          detail="Videos wait until you are on Wi-Fi"
          value={device.wifiOnly}
          onChange={(on) => attempt(() => device.setWifiOnly(on))}
        />
      </List>
      <List title="Your data">
        <TransferRows />
      </List>
      <LeavingSection />
      <Text variant="caption" tone="muted" centered>
        This diary supports your own reflection. It is not treatment, and nobody monitors it.
      </Text>
    </Screen>
  );
});
