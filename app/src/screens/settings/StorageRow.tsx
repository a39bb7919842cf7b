import { useIsFocused } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useEffect, useState } from 'react';
import { formatBytes } from '../../ui/formats';
import { ListRow } from '../../ui/List';
import { useCore, useSession } from '../context';

export const StorageRow = observer(function StorageRow() {
  const { account } = useCore();
  const { clipFiles, backup } = useSession();
  const [phoneBytes, setPhoneBytes] = useState<number | null>(null);
  const focused = useIsFocused();
  const { waitingCount } = backup;
  const { outcome } = backup.upkeep;

  useEffect(() => {
    if (!focused) return;
    clipFiles.usedBytes().then(setPhoneBytes, () => setPhoneBytes(null));
    void account.refreshStatus();
  }, [account, clipFiles, focused, waitingCount, outcome]);

  const { status } = account;
  const phone = phoneBytes === null ? '…' : formatBytes(phoneBytes);
  const server = status
    ? `${formatBytes(status.usedBytes)} of ${formatBytes(status.quotaBytes)}`
    : 'not known just now';
  return (
    <ListRow
      icon="pie-chart-outline"
      title="Storage used"
      detail={`On this phone: ${phone}\nOn the server: ${server}`}
    />
  );
});
