import { NavigationContainerRefContext } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useContext } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import type { Help } from '../../core/care/Help';
import { Problem } from '../../ui/Problem';
import { OpenSession } from '../context';
import { MessageCard } from './MessageCard';
import { PlanCards } from './PlanCards';

/** The user's message, plan and people, where they may be shown. */
export const OwnHelp = observer(function OwnHelp({
  help,
  onLeave,
}: {
  help: Help;
  onLeave: () => void;
}) {
  const navigation = useContext(NavigationContainerRefContext);
  const { session } = help;
  if (!session) return null;

  const { message } = session.crisisPlan;
  // Under the error screen there are no routes to go to.
  const editable = help.diaryIsOpen && navigation?.isReady();
  const edit = (): void => {
    navigation?.navigate('CrisisPlan');
    onLeave();
  };

  return (
    <OpenSession value={session}>
      <ErrorBoundary fallback={<Problem>Your message could not be shown just now.</Problem>}>
        {message && <MessageCard key={message.id} clip={message} />}
      </ErrorBoundary>
      <PlanCards onEdit={editable ? edit : undefined} />
    </OpenSession>
  );
});
