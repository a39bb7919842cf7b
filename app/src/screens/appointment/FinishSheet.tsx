import { useState, type ReactNode } from 'react';
import { limits } from '../../core/diary/text';
import { Confirm } from '../../ui/Confirm';
import { TextField } from '../../ui/TextField';
import { useSession } from '../context';
import { useRoutes } from '../routes';
import { useAttempt } from '../useAttempt';

/** It stays mounted while closed, so that what was typed is there when it opens again. */
export function FinishSheet({ open, onClose }: { open: boolean; onClose: () => void }): ReactNode {
  const { appointment, notices } = useSession();
  const navigation = useRoutes();
  const attempt = useAttempt();
  const [agreed, setAgreed] = useState('');
  if (!open) return null;

  const finish = (): void => {
    if (!attempt(() => appointment.finish(agreed))) return;
    setAgreed('');
    onClose();
    notices.info('Appointment saved');
    navigation.popTo('Appointment');
  };

  return (
    <Confirm
      title="Is the appointment over?"
      message="Finishing notes today’s date and clears your list for next time. The clips stay in your diary."
      confirmLabel="Finish"
      cancelLabel="Not yet"
      onConfirm={finish}
      onCancel={onClose}
    >
      <TextField
        label="What was agreed"
        hint="Optional. You can also add this later."
        value={agreed}
        limit={limits.note}
        multiline
        onChangeText={setAgreed}
      />
    </Confirm>
  );
}
