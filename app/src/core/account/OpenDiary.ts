import { action, makeObservable, observableRef, runInAction } from 'mobx';
import { Session } from '../Session';
import type { Surroundings } from '../SessionContext';
import type { Keyholder } from './Keyholder';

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

  close(): void {
    this.turn++;
    this.session?.dispose();
    this.owner = this.session = null;
    this.unreadable = false;
  }
}
