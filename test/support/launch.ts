import { when } from 'mobx';
import { Core } from '../../app/src/core/Core';
import type { Ports } from '../../app/src/core/ports/Ports';

/** Opens the app on a phone, and waits until it has started. */
export async function launch(ports: Ports) {
  const core = new Core(ports);
  await when(() => !core.account.starting);
  return core;
}
