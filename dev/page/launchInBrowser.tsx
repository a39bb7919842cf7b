import './phoneScreen';
import type { ComponentType } from 'react';
import { httpBackend } from '../../app/src/backend/httpBackend';
import { Core } from '../../app/src/core/Core';
import { App } from '../../app/src/screens/App';
import { BrowserCameraView } from '../browser/BrowserCameraView';
import { BrowserPlayerView } from '../browser/BrowserPlayerView';
import { browserPorts } from '../browser/browserPorts';
import { simulatedFetch } from '../browser/simulatedFetch';
import { Simulator } from '../browser/Simulator';
import { localBackend } from '../local/localBackend';
import { addEntries } from '../sample/addEntries';
import { allowKeyboardProps } from './allowKeyboardProps';
import { DevPage } from './DevPage';
import { enableSpaceKeyPress } from './enableSpaceKeyPress';
import { keepForOffline } from './keepForOffline';
import { SampleDiaryButton } from './SampleDiaryButton';
import { simulateFontScale } from './simulateFontScale';
import { takeOverFromOtherTabs } from './takeOverFromOtherTabs';

declare global {
  interface Window {
    /** For the console, and for tests to set a scene. */
    dev: { core: Core; simulator: Simulator; addEntries: typeof addEntries };
  }
}

const views = { Camera: BrowserCameraView, Player: BrowserPlayerView };

export async function launchInBrowser(): Promise<ComponentType> {
  takeOverFromOtherTabs();
  keepForOffline();
  allowKeyboardProps();
  enableSpaceKeyPress();

  // An exported page serves many tests, each with a server of its own, so it is told at run time.
  const defaultAddress = localStorage.getItem('server') ?? process.env.EXPO_PUBLIC_DEV_SERVER;
  const simulator = new Simulator(defaultAddress ? 'with-server' : 'local');
  simulateFontScale(simulator);
  const ports = await browserPorts(simulator);
  const fetch = simulatedFetch(simulator);
  const backend = defaultAddress
    ? httpBackend({ crypto: ports.crypto, defaultAddress, allowHttp: true, fetch })
    : localBackend(ports);
  const core = new Core({ ...ports, backend });
  window.dev = { core, simulator, addEntries };

  return function BrowserApp() {
    return (
      <DevPage simulator={simulator} sampleDiary={<SampleDiaryButton core={core} />}>
        <App core={core} views={views} />
      </DevPage>
    );
  };
}
