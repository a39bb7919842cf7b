import type { ReactNode } from 'react';
import { MIN_FREE_BYTES, type Obstacle } from '../../core/recording/Readiness';
import { Button, TextButton } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { formatBytes } from '../../ui/formats';
import { Screen } from '../../ui/Screen';
import { useSession } from '../context';
import { HelpLink } from '../HelpLink';
import { useRoutes } from '../routes';

interface Props {
  obstacle: Obstacle;
  onRetry: () => void;
}

export function CannotRecord({ obstacle, onRetry }: Props): ReactNode {
  const { ports, notices } = useSession();
  const navigation = useRoutes();
  const openSettings = (): void =>
    void ports.links
      .openSettings()
      .catch(() => notices.problem('Open your phone’s settings, and find this app there.'));
  const checkIn = (
    <TextButton
      label="Check in without the camera"
      onPress={() => navigation.navigate('CheckIn')}
    />
  );

  return (
    <Screen title="Record" action={<HelpLink />}>
      {obstacle === 'space' ? (
        <EmptyState
          icon="file-tray-full-outline"
          title="Not enough storage to record"
          detail={`This phone has less than ${formatBytes(MIN_FREE_BYTES)} free. Clips that are backed up can leave the phone and stay in your diary.`}
        >
          <Button label="Free up space" onPress={() => navigation.navigate('Backup')} />
          {checkIn}
        </EmptyState>
      ) : obstacle === 'broken' ? (
        <EmptyState
          icon="videocam-off-outline"
          title="The camera did not start"
          detail="Another app may be using it."
        >
          <Button label="Try again" onPress={onRetry} />
          {checkIn}
        </EmptyState>
      ) : (
        <EmptyState
          icon={obstacle === 'microphone' ? 'mic-off-outline' : 'videocam-off-outline'}
          title={`Recording needs your ${obstacle}`}
          detail={`This app does not have permission to use the ${obstacle}. You can allow it in your phone’s settings. Nothing is recorded until you press the button.`}
        >
          <Button label="Open settings" onPress={openSettings} />
          {checkIn}
        </EmptyState>
      )}
    </Screen>
  );
}
