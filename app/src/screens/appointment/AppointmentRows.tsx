import { observer } from 'mobx-react-lite';
import type { Clip } from '../../core/diary/records';
import { ListRow, SwitchRow } from '../../ui/List';
import { useSession } from '../context';
import { useRoutes } from '../routes';
import { useAttempt } from '../useAttempt';
import { partWords } from './partWords';

/** Marks a clip, or part of it, for the next appointment. A private clip is not offered. */
export const AppointmentRows = observer(function AppointmentRows({ clip }: { clip: Clip }) {
  const { appointment } = useSession();
  const navigation = useRoutes();
  const attempt = useAttempt();
  const extract = appointment.extractOf(clip);
  if (clip.private && !extract) return null;

  return (
    <>
      <SwitchRow
        icon="calendar-outline"
        title="For my next appointment"
        detail={clip.private ? 'Left out while it is private' : undefined}
        value={extract !== undefined}
        onChange={(on) =>
          attempt(() => (on ? appointment.addClip(clip) : appointment.removeClip(clip)))
        }
      />
      {extract && (
        <ListRow
          icon="timer-outline"
          title="Part to play"
          detail={partWords(extract)}
          onPress={() => navigation.navigate('Extract', { clipId: clip.id })}
        />
      )}
    </>
  );
});
