import { newRecoveryKey } from '../../app/src/core/account/recoveryCode';
import { makeSlot, sealCode } from '../../app/src/core/account/slots';
import type { Secret } from '../../app/src/core/ports/AuthService';
import type { Ports } from '../../app/src/core/ports/Ports';

export const LOCAL_ID = '00000000-0000-4000-8000-000000000001';

const KEY = 'local-user';

interface Stored {
  createdAt: string;
  root: number[];
  wrappedRoot: string;
  sealedCode: string;
}

export type LocalPorts = Pick<Ports, 'crypto' | 'keychain'>;

/** The one user of a build with no server, made on first use and kept in the keychain. */
export class LocalUser {
  constructor(private readonly ports: LocalPorts) {}

  async read(): Promise<Stored> {
    const { crypto, keychain } = this.ports;
    const text = await keychain.get(KEY);
    if (text) return JSON.parse(text) as Stored;
    const root = crypto.randomBytes(32);
    const sealedCode = sealCode(crypto, root, newRecoveryKey(crypto));
    return { createdAt: new Date().toISOString(), root: [...root], wrappedRoot: '', sealedCode };
  }

  async setSecret(secret: Secret): Promise<Stored> {
    const user = await this.read();
    const slot = await makeSlot(this.ports.crypto, new Uint8Array(user.root), secret);
    if (slot.kind === 'password') user.wrappedRoot = slot.wrappedRoot;
    if (slot.kind === 'recovery') user.sealedCode = slot.sealedCode;
    await this.ports.keychain.set(KEY, JSON.stringify(user));
    return user;
  }

  remove(): Promise<void> {
    return this.ports.keychain.remove(KEY);
  }
}
