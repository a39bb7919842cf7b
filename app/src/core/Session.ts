import { Appointment } from './appointment/Appointment';
import { Presentation } from './appointment/Presentation';
import { Backup } from './backup/Backup';
import { CrisisPlan } from './care/CrisisPlan';
import { Reminder } from './care/Reminder';
import type { Device } from './Device';
import { Browsing } from './diary/Browsing';
import { ClipFiles, openClipDirectories, type ClipDirectories } from './diary/ClipFiles';
import { Diary } from './diary/Diary';
import { Replica } from './diary/Replica';
import { fingerprint, storeKey } from './encryption/derive';
import { EncryptedMediaStore } from './encryption/EncryptedMediaStore';
import type { Notices } from './Notices';
import type { Owner } from './Owner';
import type { KeyValueStore } from './ports/Stores';
import { Drafts } from './recording/Drafts';
import type { SessionContext, Surroundings } from './SessionContext';
import { sweepScratch } from './transfer/sweepScratch';

/** One account's open diary. Signing in makes one, and signing out disposes of it. */
export class Session implements SessionContext {
  readonly ports: Surroundings['ports'];
  readonly device: Device;
  readonly notices: Notices;
  readonly store: KeyValueStore;

  readonly diary: Diary;
  readonly clipFiles: ClipFiles;
  readonly backup: Backup;
  readonly browsing: Browsing;
  readonly drafts: Drafts;
  readonly appointment: Appointment;
  readonly presentation: Presentation;
  readonly crisisPlan: CrisisPlan;
  readonly reminder: Reminder;

  private readonly life = new AbortController();
  readonly signal = this.life.signal;

  static async open(owner: Owner, surroundings: Surroundings): Promise<Session> {
    const { stores, files } = surroundings.ports;
    sweepScratch(files);
    const key = storeKey(owner.root);
    const id = fingerprint(key);
    const [store, directories] = await Promise.all([
      stores.openEncrypted(id, key),
      openClipDirectories(files, id),
    ]);
    return new Session(id, owner, surroundings, store, directories);
  }

  private constructor(
    /** Names the store and the clip directories. */
    readonly id: string,
    owner: Owner,
    { ports, device, notices }: Surroundings,
    rawStore: KeyValueStore,
    directories: ClipDirectories,
  ) {
    const { signal } = this;
    const store = writableUntil(signal, rawStore);
    const replica = new Replica(store, ports);
    const diary = new Diary(replica);
    const clipFiles = new ClipFiles(directories, replica, ports.videoTools);
    const media = new EncryptedMediaStore(owner.media(store), owner.root, store, ports);
    replica.loading.catch(() => {
      if (!signal.aborted)
        notices.problem('Older entries could not be read. Try opening the app again.');
    });

    this.ports = ports;
    this.device = device;
    this.notices = notices;
    this.store = store;
    this.diary = diary;
    this.clipFiles = clipFiles;
    this.backup = new Backup({
      owner,
      media,
      diary,
      clipFiles,
      store,
      device,
      notices,
      ports,
      signal,
    });
    this.browsing = new Browsing(diary, ports.clock);
    this.drafts = new Drafts(this);
    this.appointment = new Appointment(this);
    this.presentation = new Presentation(this);
    this.crisisPlan = new CrisisPlan(this);
    this.reminder = new Reminder(this);
  }

  dispose(): void {
    this.life.abort();
    sweepScratch(this.ports.files);
  }

  /** Removes all that this phone holds of the diary. */
  async erase(): Promise<void> {
    this.dispose();
    await this.drafts.clearCameraCache();
    await this.clipFiles.eraseDirectories();
    await this.ports.stores.erase(this.id);
  }
}

/** Late work of a closed session must not write over the next one, or into an erased store. */
function writableUntil(signal: AbortSignal, store: KeyValueStore): KeyValueStore {
  const writable = (): KeyValueStore => {
    if (signal.aborted) throw new Error('The diary is closed');
    return store;
  };
  return {
    get: (key) => store.get(key),
    keys: () => store.keys(),
    set: (key, value) => writable().set(key, value),
    remove: (key) => writable().remove(key),
    trim: () => writable().trim(),
  };
}
