import { Account } from './account/Account';
import { Lock } from './account/Lock';
import { OpenDiary } from './account/OpenDiary';
import { Vault } from './account/Vault';
import { WaysBack } from './account/WaysBack';
import { Device } from './Device';
import { Notices } from './Notices';
import type { Ports } from './ports/Ports';
import type { Session } from './Session';

/** The whole app but for its screens. Making one never throws, so emergency help always opens. */
export class Core {
  readonly notices = new Notices();
  readonly device: Device;
  readonly lock: Lock;
  readonly account: Account;
  readonly waysBack: WaysBack;

  constructor(readonly ports: Ports) {
    this.device = new Device(ports);
    const surroundings = { ports, device: this.device, notices: this.notices };
    const vault = new Vault(ports);
    const diary = new OpenDiary(surroundings);
    this.lock = new Lock(ports, vault, diary);
    this.account = new Account(surroundings, vault, diary, this.lock);
    this.waysBack = new WaysBack(ports, vault, this.account, this.lock);
  }

  /** The diary that the screens may show, once any lock is passed. */
  get session(): Session | null {
    return this.account.session;
  }

  /** Outlasts a refused refresh, but not signing out, so that Help now can show the user's plan. */
  get helpSession(): Session | null {
    return this.account.standing === 'refused' ? this.account.diary.session : this.session;
  }
}
