import { observer } from 'mobx-react-lite';
import { problemWords } from '../../core/backup/problems';
import { Button, TextButton } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { AccountCards } from '../account/AccountCards';
import { useSession } from '../context';
import { DraftCards } from '../record/DraftCards';
import { useRoutes } from '../routes';

/** A diary is called empty only once its backup is known to be. */
export const EmptyDiary = observer(function EmptyDiary() {
  const { backup } = useSession();
  const navigation = useRoutes();
  const problem = backup.reachable ? backup.problem : 'network';

  return (
    <>
      <DraftCards />
      <AccountCards />
      {backup.restored ? (
        <EmptyState
          icon="videocam-outline"
          title="No entries yet. Record your first clip."
          detail="A few seconds is enough, and only you can see it."
        >
          <Button
            icon="videocam"
            label="Record"
            onPress={() => navigation.popTo('Tabs', { screen: 'Record' })}
          />
          <TextButton
            label="Check in without the camera"
            onPress={() => navigation.navigate('CheckIn')}
          />
        </EmptyState>
      ) : problem ? (
        <EmptyState
          icon="cloud-offline-outline"
          title="Your diary could not be restored yet"
          detail={`${problemWords[problem]} Your backup is untouched, and you can still record.`}
        >
          <Button label="Try again" onPress={() => backup.syncQuietly()} />
        </EmptyState>
      ) : (
        <EmptyState
          title="Restoring your diary…"
          detail="Your entries come first. Videos play from your backup."
        />
      )}
    </>
  );
});
