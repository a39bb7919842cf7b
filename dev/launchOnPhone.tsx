import type { ComponentType } from 'react';
import { Core } from '../app/src/core/Core';
import { phonePorts } from '../app/src/phone/phonePorts';
import { phoneViews } from '../app/src/phone/phoneViews';
import { useSwitcherProtection } from '../app/src/phone/useSwitcherProtection';
import { App } from '../app/src/screens/App';
import { localBackend } from './local/localBackend';

/** The phone's own adapters, with no server. */
export function launchOnPhone(): ComponentType {
  const ports = phonePorts();
  const core = new Core({ ...ports, backend: localBackend(ports) });
  return function LocalApp() {
    useSwitcherProtection();
    return <App core={core} views={phoneViews} />;
  };
}
