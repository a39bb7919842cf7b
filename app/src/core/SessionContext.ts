import type { Backup } from './backup/Backup';
import type { Device } from './Device';
import type { ClipFiles } from './diary/ClipFiles';
import type { Diary } from './diary/Diary';
import type { Notices } from './Notices';
import type { Ports } from './ports/Ports';
import type { KeyValueStore } from './ports/Stores';

/** What outlives any one account. */
export interface Surroundings {
  readonly ports: Omit<Ports, 'backend'>;
  readonly device: Device;
  readonly notices: Notices;
}

/** What the features of an open diary are built on. */
export interface SessionContext extends Surroundings {
  readonly diary: Diary;
  readonly clipFiles: ClipFiles;
  readonly backup: Backup;
  /** The account's encrypted store, for what belongs to this phone and is not synced. */
  readonly store: KeyValueStore;
  /** Aborts when the session is disposed of. Reactions and requests take it. */
  readonly signal: AbortSignal;
}
