import { action, makeAutoObservable, observableRef } from 'mobx';
import type { LocalNotification } from '../../app/src/core/ports/Notifications';
import type { Connection, Presence } from '../../app/src/core/ports/Signals';
import type { UnlockResult } from '../../app/src/core/ports/Unlock';

export const SYSTEM_SETTINGS = 'app-settings:';

/** What outlasts a reload, as a phone's own settings outlast the app. */
export interface PhoneSettings {
  network: Connection;
  freeBytes: number | null;
  passcode: boolean;
  notificationsAllowed: boolean;
  fontScale: number;
}

/** Each is a phone of its own, which knows nothing of the other's accounts. */
type Profile = 'with-server' | 'local';

export interface UnlockRequest {
  reason: string;
  answer: (result: UnlockResult) => void;
}

/** The parts of a phone that a browser lacks. The panel sets them, and the ports read them. */
export class Simulator {
  settings: PhoneSettings;
  away = false;
  /** How far the phone's clocks are ahead of the computer's, from time away that was skipped. */
  skippedMs = 0;
  unlockRequest: UnlockRequest | null = null;
  reminders: LocalNotification[] = [];
  /** Oldest first. */
  opened: string[] = [];
  private browser = browserState();

  constructor(readonly profile: Profile) {
    this.settings = {
      // With no server, clips then wait as local rather than fail to upload.
      network: profile === 'local' ? 'none' : 'wifi',
      freeBytes: 20e9,
      passcode: true,
      notificationsAllowed: true,
      fontScale: 1,
      ...(JSON.parse(localStorage.getItem(`${profile}/settings`) ?? '{}') as object),
    };
    makeAutoObservable(this, {
      settings: observableRef,
      unlockRequest: observableRef,
      reminders: observableRef,
      opened: observableRef,
    });
    const follow = action(() => void (this.browser = browserState()));
    window.addEventListener('online', follow);
    window.addEventListener('offline', follow);
    document.addEventListener('visibilitychange', follow);
  }

  get connection(): Connection {
    return this.browser.online ? this.settings.network : 'none';
  }

  get presence(): Presence {
    return this.browser.visible && !this.away ? 'active' : 'background';
  }

  set(change: Partial<PhoneSettings>): void {
    this.settings = { ...this.settings, ...change };
    localStorage.setItem(`${this.profile}/settings`, JSON.stringify(this.settings));
  }

  leave(): void {
    this.away = true;
  }

  comeBack(skipMs: number): void {
    this.skippedMs += skipMs;
    this.away = false;
  }

  async askToUnlock(reason: string): Promise<UnlockResult> {
    if (!this.settings.passcode) return 'unavailable';
    this.unlockRequest?.answer('refused');
    return new Promise((resolve) => {
      const answer = action((result: UnlockResult) => {
        this.unlockRequest = null;
        resolve(result);
      });
      this.unlockRequest = { reason, answer };
    });
  }

  schedule(reminders: LocalNotification[]): void {
    this.reminders = reminders;
  }

  open(target: string): void {
    this.opened = [...this.opened, target];
  }
}

const browserState = () => ({
  online: navigator.onLine,
  visible: document.visibilityState === 'visible',
});
