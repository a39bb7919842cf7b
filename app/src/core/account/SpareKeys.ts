import { normaliseEmail } from '@diary/protocol';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import { z } from 'zod';
import { fingerprint, storeKey } from '../encryption/derive';
import type { Folder } from '../ports/Files';
import type { Ports } from '../ports/Ports';
import type { Keys } from './Keyholder';
import { parseStored } from './parseStored';
import { passwordSecret, slotKeys, unwrapRoot } from './slots';

const spareKey = z.object({
  address: z.string(),
  userId: z.string(),
  wrappedRoot: z.string(),
  usedAt: z.number(),
});

/** A diary on this phone that a password has opened, with no server. */
export interface FoundDiary extends Keys {
  readonly usedAt: number;
}

const nameOf = (root: Uint8Array) => `${fingerprint(storeKey(root))}.json`;

/**
 * The password-wrapped root of every diary on this phone. They are files, so that they last exactly
 * as long as the diaries do, whatever becomes of the server or the keychain. None names its owner.
 */
export class SpareKeys {
  private lastKept: string | null = null;

  constructor(private readonly ports: Pick<Ports, 'clock' | 'crypto' | 'files'>) {}

  private get folder(): Folder {
    return this.ports.files.folder('keys');
  }

  async keep({ root, address, userId, wrappedRoot }: Keys): Promise<void> {
    if (wrappedRoot === this.lastKept) return;
    const text = JSON.stringify({ address, userId, wrappedRoot, usedAt: this.ports.clock.now() });
    await this.folder.write(nameOf(root), (append) => append(utf8ToBytes(text)));
    this.lastKept = wrappedRoot;
  }

  discard(root: Uint8Array): Promise<void> {
    this.lastKept = null;
    return this.folder.remove(nameOf(root));
  }

  async any(): Promise<boolean> {
    return (await this.folder.names()).length > 0;
  }

  /** Newest first. There are several when an address was registered again after a server lost it. */
  async find(typedEmail: string, password: string): Promise<FoundDiary[]> {
    const { crypto } = this.ports;
    const email = normaliseEmail(typedEmail);
    const { wrappingKey } = await slotKeys(crypto, passwordSecret(email, password));
    const found: FoundDiary[] = [];
    for (const name of await this.folder.names()) {
      const spare = await this.read(name);
      const root = spare && unwrapRoot(crypto, wrappingKey, spare.wrappedRoot);
      if (root) found.push({ ...spare, email, root });
    }
    return found.sort((a, b) => b.usedAt - a.usedAt);
  }

  private async read(name: string) {
    const file = await this.folder.open(name);
    return parseStored(new TextDecoder().decode(await file.read(0, file.size)), spareKey);
  }
}
