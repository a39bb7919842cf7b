import { registerRootComponent } from 'expo';
import { lazy } from 'react';
import { Platform } from 'react-native';

// Each side is loaded only where it runs: native modules throw when a browser imports them.
const Root = lazy(async () => ({
  default:
    Platform.OS === 'web'
      ? await (await import('./page/launchInBrowser')).launchInBrowser()
      : (await import('./launchOnPhone')).launchOnPhone(),
}));

registerRootComponent(Root);
