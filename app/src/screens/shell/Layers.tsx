import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { observer } from 'mobx-react-lite';
import { useEffect, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { BackHandler, Keyboard, Platform } from 'react-native';
import { Layer } from '../../ui/Layer';
import { AlwaysDark, useTheme } from '../../ui/theme';
import { OpenSession, useCore } from '../context';
import { HelpScreen } from '../help/HelpScreen';
import { LockScreen } from '../lock/LockScreen';
import { PasswordPrompt } from '../lock/PasswordPrompt';
import { PresentationScreen } from '../presentation/PresentationScreen';
import { ErrorScreen } from './ErrorScreen';
import { Navigator } from './Navigator';
import { StartingScreen } from './StartingScreen';
import { Toasts } from './Toasts';

interface Props {
  helpOpen: boolean;
  onCloseHelp: () => void;
}

/**
 * From the bottom: the screens, Presentation, the lock, Help now. Only the top one shows. The last three
 * are not routes, so no navigation can get past the lock, and help opens whatever has failed below it.
 */
export const Layers = observer(function Layers({ helpOpen, onCloseHelp }: Props) {
  const { account, lock, session } = useCore();
  const theme = useTheme();
  const presenting = session?.presentation.active ?? false;
  const locked = session !== null && lock.locked;
  const covered = presenting || locked || helpOpen;
  const colors = {
    ...DefaultTheme.colors,
    background: theme.background,
    card: theme.surface,
    border: theme.line,
  };

  return (
    <NavigationContainer
      theme={{ ...DefaultTheme, dark: theme.dark, colors }}
      documentTitle={{ enabled: false }}
    >
      <StatusBar style={theme.dark || helpOpen ? 'light' : 'dark'} hidden={presenting && !locked} />
      <Layer covered={helpOpen}>
        <ErrorBoundary FallbackComponent={ErrorScreen}>
          <OpenSession value={session}>
            <Layer covered={presenting || locked}>
              {account.starting ? <StartingScreen /> : <Navigator session={session} />}
            </Layer>
            {presenting && (
              <Layer covered={locked}>
                <AlwaysDark value>
                  <PresentationScreen />
                </AlwaysDark>
              </Layer>
            )}
            {locked && (
              <Layer>
                <LockScreen />
              </Layer>
            )}
            <PasswordPrompt />
          </OpenSession>
        </ErrorBoundary>
      </Layer>
      {helpOpen && (
        <Layer>
          <AlwaysDark value>
            <HelpScreen onClose={onCloseHelp} />
          </AlwaysDark>
        </Layer>
      )}
      {covered && <HoldInput onBack={onCloseHelp} />}
      <Toasts covered={covered} />
    </NavigationContainer>
  );
});

/** Keeps the keyboard and Android's Back button from reaching the screens underneath. */
function HoldInput({ onBack }: { onBack: () => void }): ReactNode {
  useEffect(() => Keyboard.dismiss(), []);
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
  return null;
}
