import { observer } from 'mobx-react-lite';
import { ListRow } from '../../ui/List';
import { useFormats, useSession } from '../context';

export const MessageRow = observer(function MessageRow({ onPress }: { onPress: () => void }) {
  const { message } = useSession().crisisPlan;
  const formats = useFormats();
  return (
    <ListRow
      icon="play-circle-outline"
      title="A message from you"
      detail={
        message
          ? `Recorded ${formats.day(message.day, 'shortWithYear')}`
          : 'Record one, or choose a clip'
      }
      onPress={onPress}
    />
  );
});
