import { observer } from 'mobx-react-lite';
import { useWindowDimensions } from 'react-native';
import { TextButton } from '../../ui/Button';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useIsKeyboardVisible } from '../../ui/useIsKeyboardVisible';
import { useCore } from '../context';
import { Sunrise } from './Sunrise';

/** On a shorter screen the picture would push the form out of sight. */
const PICTURE_FROM_HEIGHT = 660;

const greetings = {
  newcomer: [
    'A quiet place to say how you are',
    'A video diary for your mental health. Keep it to yourself, or play a clip to your GP or therapist.',
  ],
  refused: ['Please sign in again', 'Your diary is still on this phone, just as you left it.'],
  keychain: [
    'Your sign-in could not be read',
    'This phone’s secure storage did not answer. Nothing has been deleted.',
  ],
};

/** What the app is for, or why someone who was signed in is seeing Welcome. */
export const Greeting = observer(function Greeting() {
  const { account } = useCore();
  const { height } = useWindowDimensions();
  const isKeyboardVisible = useIsKeyboardVisible();
  const returning = account.standing === 'refused' ? 'refused' : 'newcomer';
  const [heading, detail] = greetings[account.keychainUnreadable ? 'keychain' : returning];
  if (isKeyboardVisible) return null;

  return (
    <Column gap={4} style={{ flexGrow: 1 }}>
      {height >= PICTURE_FROM_HEIGHT && (
        <Sunrise style={{ flexGrow: 1, minHeight: 112, marginBottom: 12 }} />
      )}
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
