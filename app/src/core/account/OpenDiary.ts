import { action, makeObservable, observableRef, runInAction } from 'mobx';
import { AccountError } from '../ports/AuthService';
import { Session } from '../Session';
import type { Surroundings } from '../SessionContext';
import type { Keyholder } from './Keyholder';
import { passwordSecret, slotKeys, unwrapRoot } from './slots';

/** The one diary that is open, and whose it is. */
export class OpenDiary {
  owner: Keyholder | null = null;
  session: Session | null = null;
  /** The store could not be read. Nothing was written, so it is safe to try again. */
  unreadable = false;
  private turn = 0;

  constructor(private readonly surroundings: Surroundings) {
    makeObservable(this, {
      owner: observableRef,
      session: observableRef,
      unreadable: observableRef,
      close: action,
    });
  }

  async open(owner: Keyholder): Promise<void> {
    if (this.session) this.close();
    const turn = ++this.turn;
    const session = await Session.open(owner, this.surroundings).catch(() => null);
    if (turn !== this.turn) return session?.dispose();
    runInAction(() => {
      this.owner = owner;
      this.session = session;
      this.unreadable = !session;
    });
  }

  /** Rejects unless it is the owner's. Needs no server. */
  async requirePassword(password: string): Promise<void> {
    const { owner } = this;
    const { crypto } = this.surroundings.ports;
    const keys = owner && (await slotKeys(crypto, passwordSecret(owner.email, password)));
    if (!keys || !unwrapRoot(crypto, keys.wrappingKey, owner.wrappedRoot)) {
      throw new AccountError('wrong-credentials');
    }
  }

  close(): void {
    this.turn++;
    this.session?.dispose();
    this.owner = this.session = null;
    this.unreadable = false;
  }
}
