import { observer } from 'mobx-react-lite';
import { ListRow } from '../../ui/List';
import { useFormats, useSession } from '../context';
import { useRoutes } from '../routes';

export const MessageRow = observer(function MessageRow() {
  const { message } = useSession().crisisPlan;
  const formats = useFormats();
  const navigation = useRoutes();
  return (
    <ListRow
      icon="play-circle-outline"
      title="A message from you"
      detail={
        message
          ? `Recorded ${formats.day(message.day, 'shortWithYear')}`
          : 'Record one, or choose a clip'
      }
      onPress={() => navigation.navigate('Message')}
    />
  );
});
