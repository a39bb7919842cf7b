import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { problemOf, problemWords } from '../../core/backup/problems';
import { Button } from '../../ui/Button';
import { Confirm } from '../../ui/Confirm';
import { useSession } from '../context';

/** Offered while the backup's list of entries cannot be read, which holds up all backing up. */
export const ReplaceDamaged = observer(function ReplaceDamaged() {
  const { backup, notices } = useSession();
  const [asking, setAsking] = useState(false);
  if (backup.problem !== 'unreadable' || !backup.reachable) return null;

  const replace = (): void => {
    setAsking(false);
    backup
      .replaceCorruptMetadata()
      .catch((error: unknown) => notices.problem(problemWords[problemOf(error)]));
  };
  return (
    <>
      <Button kind="secondary" label="Replace the damaged copy" onPress={() => setAsking(true)} />
      {asking && (
        <Confirm
          urgent
          title="Replace the damaged copy?"
          message="Your backup’s list of entries will be made again from your phones. An entry that none of them holds will be lost, so on a new phone, first ask whoever runs your server to restore it."
          confirmLabel="Replace"
          onConfirm={replace}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
});
