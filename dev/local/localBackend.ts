import type { AccountService } from '../../app/src/core/ports/AccountService';
import type { Backend } from '../../app/src/core/ports/Backend';
import { MediaError, type MediaStore } from '../../app/src/core/ports/MediaStore';
import { LocalAuthService } from './LocalAuthService';
import { LOCAL_ID, LocalUser, type LocalPorts } from './LocalUser';

const ADDRESS = 'none (this device only)';

const refuse = () =>
  Promise.reject(new MediaError('unavailable', 'This build has no server to back up to.'));

/** Holds nothing and takes nothing, so no clip is ever shown as uploaded. */
const noMedia: MediaStore = {
  put: refuse,
  write: refuse,
  getUrl: refuse,
  open: refuse,
  read: async () => 'absent',
  list: async () => [],
  delete: async () => {},
};

/** Lets the app run with no network. */
export function localBackend(ports: LocalPorts): Backend {
  const user = new LocalUser(ports);
  const account: AccountService = {
    async status() {
      const { createdAt, wrappedRoot, sealedCode } = await user.read();
      const devices = [{ id: LOCAL_ID, name: 'This device', lastSeenAt: new Date().toISOString() }];
      const storage = { usedBytes: 0, quotaBytes: 0 };
      return { ...storage, createdAt, wrappedRoot, sealedCode, erasureAt: null, devices };
    },
    setSecret: async (_root, secret) => (await user.setSecret(secret)).wrappedRoot,
    signOutPhone: async () => {},
    cancelErasure: async () => {},
    delete: () => user.remove(),
  };
  const server = { auth: new LocalAuthService(user), account: () => account, media: () => noMedia };
  return { defaultAddress: ADDRESS, acceptAddress: () => ADDRESS, connect: () => server };
}
