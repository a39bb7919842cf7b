import { action, makeObservable, observableRef } from 'mobx';
import type { Core } from '../Core';
import type { Session } from '../Session';
import { countries, ELSEWHERE, type Country } from './countries';

const COUNTRY = 'helpCountry';

/** What Help now shows. Its numbers need no network, account, unlock or readable store. */
export class Help {
  private chosen: string | undefined;

  constructor(private readonly core: Core) {
    this.chosen = unlessBroken(() => core.ports.stores.plain.get(COUNTRY));
    makeObservable<this, 'chosen'>(this, { chosen: observableRef, chooseRegion: action });
  }

  /** The choice made on this phone, or else the one in the backup, or else the phone's own region. */
  get region(): string {
    const { core } = this;
    return (
      this.chosen ??
      unlessBroken(() => core.helpSession?.diary.preferences.helpCountry) ??
      core.ports.deviceInfo.region ??
      ELSEWHERE
    );
  }

  get country(): Country | undefined {
    return countries.find(({ code }) => code === this.region);
  }

  /** Whether whoever is holding the phone could open the diary anyway. */
  get diaryIsOpen(): boolean {
    const { session, lock } = this.core;
    return session !== null && !lock.locked && !session.presentation.active;
  }

  /** The diary whose plan, people and message may be shown. */
  get session(): Session | null {
    const { helpSession } = this.core;
    return this.diaryIsOpen || helpSession?.diary.preferences.helpWhileLocked ? helpSession : null;
  }

  /** Takes effect even when it cannot be remembered. */
  chooseRegion(code: string): void {
    const { core } = this;
    this.chosen = code;
    unlessBroken(() => core.ports.stores.plain.set(COUNTRY, code));
    unlessBroken(() => {
      if (this.diaryIsOpen) core.session?.diary.setPreferences({ helpCountry: code });
    });
  }
}

function unlessBroken<T>(task: () => T): T | undefined {
  try {
    return task();
  } catch {
    return undefined;
  }
}
