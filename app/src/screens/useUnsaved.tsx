import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { Confirm } from '../ui/Confirm';
import { useRoutes } from './routes';

/** Leaving a screen that has `changed` brings up `question` first. `close` leaves without asking. */
export function useUnsaved(changed: boolean): { question: ReactNode; close: () => void } {
  const navigation = useRoutes();
  const [stage, setStage] = useState<'editing' | 'asking' | 'done'>('editing');
  const close = (): void => setStage('done');

  usePreventRemove(changed && stage !== 'done', () => setStage('asking'));
  useEffect(() => {
    if (stage === 'done') navigation.goBack();
  }, [stage, navigation]);

  const question = stage === 'asking' && (
    <Confirm
      urgent
      title="Leave without saving?"
      message="What you have just entered will not be kept."
      confirmLabel="Leave"
      cancelLabel="Keep editing"
      onConfirm={close}
      onCancel={() => setStage('editing')}
    />
  );
  return { question, close };
}
