import { localBackend } from '../../../dev/local/localBackend';
import { launch } from '../../support/launch';
import { quickCrypto } from '../../support/quickCrypto';
import { testPorts } from '../../support/testPorts';

export const EMAIL = 'sam@example.com';
export const PASSWORD = 'anything';

/** A phone that is signed in through the local AuthService. */
export async function localPhone() {
  const hardware = { ...testPorts(), crypto: quickCrypto };
  const ports = { ...hardware, backend: localBackend(hardware) };
  const core = await launch(ports);
  await core.account.signUp(EMAIL, PASSWORD);
  await core.account.refreshStatus();
  return { ports, core, relaunch: () => launch(ports) };
}
