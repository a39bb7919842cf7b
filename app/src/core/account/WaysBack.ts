import { AccountError } from '../ports/AuthService';
import type { Bearer } from '../ports/Backend';
import type { Ports } from '../ports/Ports';
import type { Account } from './Account';
import type { Keys } from './Keyholder';
import type { Lock } from './Lock';
import { readRecoveryCode } from './recoveryCode';
import type { SignIn } from './SignIn';
import type { FoundDiary } from './SpareKeys';
import type { Vault } from './Vault';

const nobody: Bearer = { token: () => '', renew: async () => null };

/** The ways into a diary whose password has been forgotten, or whose server has gone. */
export class WaysBack {
  constructor(
    private readonly ports: Pick<Ports, 'backend'>,
    private readonly vault: Pick<Vault, 'spareKeys' | 'unlock'>,
    private readonly account: Account,
    private readonly lock: Lock,
  ) {}

  /** The sign-in that this phone's own unlock can vouch for. Its slot is shown to no other server. */
  get slotHolder(): SignIn | null {
    const { signedIn, address } = this.account;
    if (!signedIn?.phoneSecret) return null;
    return signedIn.connected || signedIn.address === address ? signedIn : null;
  }

  /** With no recovery code, it uses this phone's slot, after the phone's own unlock. */
  async resetPassword(email: string, password: string, code: string | null): Promise<void> {
    const wayBack =
      code === null ? (await this.unlockSlot('Set a new password')).secret : readRecoveryCode(code);
    const { signedIn } = this.account;
    if (!signedIn?.connected) return this.account.signIn(email, password, wayBack);
    await signedIn.setPassword(password, wayBack);
    this.lock.release();
  }

  /** The diaries on this phone that the password opens, newest first. */
  async findDiaries(email: string, password: string): Promise<[FoundDiary, ...FoundDiary[]]> {
    const [newest, ...older] = await this.vault.spareKeys.find(email, password);
    if (!newest) throw new AccountError('no-diary-here');
    return [newest, ...older];
  }

  /** Opens a diary without its server, until the app is closed. */
  async visit({ address, email, userId, root, wrappedRoot }: Keys): Promise<void> {
    await this.account.retryKeychainLoad();
    const server = this.ports.backend.connect(address);
    this.account.diary.close();
    this.lock.release();
    await this.account.diary.open({
      address,
      email,
      userId,
      root,
      wrappedRoot,
      isNew: false,
      connected: false,
      media: (memory) => server.media(nobody, memory),
    });
  }

  /** For when the server has forgotten the account, and its owner the password. */
  async visitAfterUnlock(): Promise<void> {
    await this.visit((await this.unlockSlot('Open your diary')).holder);
  }

  private async unlockSlot(reason: string) {
    const holder = this.slotHolder;
    const result = await this.vault.unlock.prompt(reason);
    if (result === 'unavailable') throw new AccountError('no-passcode');
    if (result === 'refused' || !holder?.phoneSecret) throw new AccountError('unlock-refused');
    return { holder, secret: holder.phoneSecret };
  }
}
