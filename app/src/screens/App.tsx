import { observer } from 'mobx-react-lite';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { Core } from '../core/Core';
import { Formats } from '../ui/formats';
import { OutOfSight } from '../ui/Layer';
import { useTheme } from '../ui/theme';
import { useAppFonts } from '../ui/useAppFonts';
import { AppContext } from './context';
import { Layers } from './shell/Layers';
import type { Views } from './views';

/** The whole interface, over whatever core and views the entry point hands in. */
export const App = observer(function App({ core, views }: { core: Core; views: Views }) {
  const { background } = useTheme();
  const fontsReady = useAppFonts();
  const [helpOpen, setHelpOpen] = useState(false);
  const context = useMemo(
    () => ({
      core,
      views,
      formats: new Formats(core.ports.deviceInfo),
      openHelp: () => setHelpOpen(true),
    }),
    [core, views],
  );
  const away = core.device.presence !== 'active';

  return (
    <SafeAreaProvider style={{ backgroundColor: background }}>
      <AppContext value={context}>
        <OutOfSight value={away}>
          {fontsReady && <Layers helpOpen={helpOpen} onCloseHelp={() => setHelpOpen(false)} />}
        </OutOfSight>
      </AppContext>
      {/* All that the app switcher sees. */}
      {away && (
        <View testID="cover" style={[StyleSheet.absoluteFill, { backgroundColor: background }]} />
      )}
    </SafeAreaProvider>
  );
});
