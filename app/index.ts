import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { createElement } from 'react';
import { httpBackend } from './src/backend/httpBackend';
import { Core } from './src/core/Core';
import { phonePorts } from './src/phone/phonePorts';
import { phoneViews } from './src/phone/phoneViews';
import { useSwitcherProtection } from './src/phone/useSwitcherProtection';
import { App } from './src/screens/App';

const ports = phonePorts();
const core = new Core({
  ...ports,
  backend: httpBackend({
    crypto: ports.crypto,
    defaultAddress: (process.env.EXPO_PUBLIC_SERVER_URL as string | undefined) ?? null,
    allowHttp: __DEV__,
  }),
});

// It hides itself at the first drawn view, so nothing that fails later can leave it in the way.
SplashScreen.setOptions({ fade: true });

registerRootComponent(function Root() {
  useSwitcherProtection();
  return createElement(App, { core, views: phoneViews });
});
