import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { problemOf, problemWords } from '../../core/backup/problems';
import { Button } from '../../ui/Button';
import { Confirm } from '../../ui/Confirm';
import { useSession } from '../context';

/** Rendered while the server's metadata file is unreadable, which blocks every sync and upload. */
export const ReplaceMetadataButton = observer(function ReplaceMetadataButton() {
  const { backup, notices } = useSession();
  const [isConfirming, setIsConfirming] = useState(false);
  if (backup.problem !== 'unreadable' || !backup.reachable) return null;

  const replaceMetadata = (): void => {
    setIsConfirming(false);
    backup
      .replaceCorruptMetadata()
      .catch((error: unknown) => notices.problem(problemWords[problemOf(error)]));
  };
  return (
    <>
      <Button
        kind="secondary"
        label="Replace the damaged copy"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Confirm
          urgent
          title="Replace the damaged copy?"
          message="Your backup’s list of entries will be made again from your phones. An entry that none of them holds will be lost, so on a new phone, first ask whoever runs your server to restore it."
          confirmLabel="Replace"
          onConfirm={replaceMetadata}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
});
