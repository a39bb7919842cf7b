import { setImmediate as nextTurn } from 'node:timers/promises';
import { Device } from '../../app/src/core/Device';
import { momentAt } from '../../app/src/core/diary/days';
import type { NewEntry } from '../../app/src/core/diary/Diary';
import { EncryptedMediaStore } from '../../app/src/core/encryption/EncryptedMediaStore';
import { Notices } from '../../app/src/core/Notices';
import type { MediaStore } from '../../app/src/core/ports/MediaStore';
import { Session } from '../../app/src/core/Session';
import { MemoryMediaStore } from './MemoryMediaStore';
import { MemoryStore } from './MemoryStores';
import { testPorts } from './testPorts';

/** An account and its backup, in memory. */
export class TestAccount {
  readonly userId = crypto.randomUUID();
  readonly root = crypto.getRandomValues(new Uint8Array(32));
  readonly server = new MemoryMediaStore(this.userId);
  /** The backup as its owner can read it. */
  readonly decrypted = new EncryptedMediaStore(
    this.server,
    this.root,
    new MemoryStore(),
    testPorts(),
  );
}

/** A real session on a phone in memory. Two of these on one account are a two-phone test. */
export class TestPhone {
  readonly ports = testPorts();
  session!: Session;

  static async open(account = new TestAccount()) {
    return new TestPhone(account).relaunch();
  }

  /** `link` stands between the phone and the account's server. */
  constructor(
    readonly account: TestAccount,
    private readonly link: MediaStore = account.server,
  ) {}

  get diary() {
    return this.session.diary;
  }

  get backup() {
    return this.session.backup;
  }

  /** What is underneath the session's store. */
  get store() {
    return this.ports.stores.encrypted.get(this.session.id)!.store;
  }

  /** Kills the app if it is running, and opens it. */
  async relaunch() {
    this.session?.dispose();
    const { ports, account, link } = this;
    const owner = {
      userId: account.userId,
      root: account.root,
      isNew: false,
      connected: true,
      media: () => link,
    };
    this.session = await Session.open(owner, {
      ports,
      device: new Device(ports),
      notices: new Notices(),
    });
    await this.diary.replica.loading;
    await nextTurn();
    return this;
  }

  /** Lets enough time pass for an edit to be synced and a clip to be uploaded. */
  settle() {
    return this.ports.clock.advance(2000);
  }

  checkIn(fields: Partial<NewEntry> = {}) {
    const { clock } = this.ports;
    const entry = {
      id: this.diary.replica.newId(),
      ...momentAt(clock.now(), clock),
      mood: 3 as const,
      ...fields,
    };
    this.diary.add(entry);
    return this.diary.entry(entry.id)!;
  }

  /** Saves a clip without going through the camera. */
  async saveClip(fields: Partial<NewEntry> = {}, video?: Uint8Array) {
    const { clipFiles } = this.session;
    const clip = { id: this.diary.replica.newId(), durationSec: 10, ...fields };
    await clipFiles.writeVideo(clip, (append) =>
      append(video ?? new TextEncoder().encode(`video of ${clip.id}`)),
    );
    await clipFiles.makeThumbnail(clip);
    return this.diary.clip(this.checkIn(clip).id)!;
  }

  uploadState({ id }: { id: string }) {
    return this.backup.uploads.stateOf(this.diary.clip(id)!).state;
  }
}
