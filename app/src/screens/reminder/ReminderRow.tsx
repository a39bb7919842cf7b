import { observer } from 'mobx-react-lite';
import { ListRow } from '../../ui/List';
import { useFormats, useSession } from '../context';
import { useRoutes } from '../routes';
import { reminderSummary } from './reminderSummary';

export const ReminderRow = observer(function ReminderRow() {
  const navigation = useRoutes();
  return (
    <ListRow
      icon="notifications-outline"
      title="Reminder"
      detail={reminderSummary(useSession().reminder, useFormats())}
      onPress={() => navigation.navigate('Reminder')}
    />
  );
});
