import { z } from 'zod';
import type { Ports } from '../ports/Ports';
import { KeychainValue } from './KeychainValue';

const farewell = z.object({ address: z.string(), refreshToken: z.string() });
type Farewell = z.infer<typeof farewell>;

/** As many as fit in one keychain value. */
const MOST_KEPT = 4;

/** Sign-outs that their server has not heard of yet, so that signing out needs no network. */
export class Farewells {
  private readonly waiting: KeychainValue<Farewell[]>;

  constructor(private readonly ports: Pick<Ports, 'backend' | 'keychain'>) {
    this.waiting = new KeychainValue(ports.keychain, 'farewells', z.array(farewell));
  }

  load(): Promise<void> {
    return this.waiting.load();
  }

  async add({ address, refreshToken }: Farewell): Promise<void> {
    const added = { address, refreshToken };
    await this.store([...this.others(added), added]);
    void this.deliver(added);
  }

  deliverAll(): void {
    this.waiting.value?.forEach((one) => void this.deliver(one));
  }

  private async deliver(one: Farewell) {
    try {
      await this.ports.backend.connect(one.address).auth.signOut(one.refreshToken);
      await this.store(this.others(one));
    } catch {
      // It waits for the next connection.
    }
  }

  /** A failure is no reason to stay signed in: the slot's secret is gone from the phone either way. */
  private store(farewells: Farewell[]) {
    return this.waiting.set(farewells.slice(-MOST_KEPT)).catch(() => {});
  }

  private others({ refreshToken }: Farewell) {
    return (this.waiting.value ?? []).filter((other) => other.refreshToken !== refreshToken);
  }
}
