import { useState, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { Help } from '../../core/care/Help';
import { IconButton } from '../../ui/Button';
import { Problem } from '../../ui/Problem';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useCore } from '../context';
import { EmergencyLine } from './EmergencyLine';
import { Helplines } from './Helplines';
import { OwnHelp } from './OwnHelp';

/** Whatever has failed, the numbers show: all that comes from a diary is inside the boundary. */
export function HelpScreen({ onClose }: { onClose: () => void }): ReactNode {
  const core = useCore();
  const [help] = useState(() => new Help(core));
  return (
    <Screen
      title="Help now"
      action={
        <IconButton
          label="Close help"
          icon="close"
          size={28}
          onPress={onClose}
          style={{ marginRight: -8 }}
        />
      }
    >
      <EmergencyLine />
      <Helplines help={help} />
      <ErrorBoundary
        fallback={
          <Problem>
            Your own plan could not be shown just now. The numbers above still work.
          </Problem>
        }
      >
        <OwnHelp help={help} onLeave={onClose} />
      </ErrorBoundary>
      <Text variant="caption" tone="muted" centered style={{ marginTop: 'auto' }}>
        Nobody monitors this diary.
      </Text>
    </Screen>
  );
}
