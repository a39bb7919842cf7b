import type { Device } from '../Device';
import type { ClipFiles } from '../diary/ClipFiles';
import type { Diary } from '../diary/Diary';
import type { Notices } from '../Notices';
import type { Owner } from '../Owner';
import type { MediaStore } from '../ports/MediaStore';
import type { Ports } from '../ports/Ports';
import type { KeyValueStore } from '../ports/Stores';

export interface BackupContext {
  owner: Pick<Owner, 'userId' | 'isNew' | 'connected'>;
  /** Encrypts what it is given. */
  media: MediaStore;
  diary: Diary;
  clipFiles: ClipFiles;
  store: KeyValueStore;
  device: Device;
  notices: Notices;
  ports: Pick<Ports, 'clock' | 'display' | 'files'>;
  /** Aborts when the account signs out. */
  signal: AbortSignal;
}
