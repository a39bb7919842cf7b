import { observer } from 'mobx-react-lite';
import { TextButton } from '../../ui/Button';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useCore } from '../context';

const greetings = {
  newcomer: [
    'A quiet place to say how you are',
    'Record your days, reflect on your mood, and play a clip to your GP or therapist if you choose.',
  ],
  refused: ['Please sign in again', 'Your diary is still on this phone, just as you left it.'],
  keychain: [
    'Your sign-in could not be read',
    "This phone's secure storage did not answer. Nothing has been deleted.",
  ],
};

/** What the app is for, or why someone who was signed in is seeing Welcome. */
export const Greeting = observer(function Greeting() {
  const { account } = useCore();
  const returning = account.standing === 'refused' ? 'refused' : 'newcomer';
  const [heading, detail] = greetings[account.keychainUnreadable ? 'keychain' : returning];
  return (
    <Column gap={4}>
      <Text variant="heading">{heading}</Text>
      <Text tone="muted">{detail}</Text>
      {account.keychainUnreadable && (
        <TextButton
          icon="refresh"
          label="Try again"
          onPress={() => void account.start()}
          style={{ alignSelf: 'flex-start' }}
        />
      )}
    </Column>
  );
});
