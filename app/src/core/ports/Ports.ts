import type { Backend } from './Backend';
import type { Camera } from './Camera';
import type { Clock } from './Clock';
import type { Crypto } from './Crypto';
import type { Documents } from './Documents';
import type { Files } from './Files';
import type { Keychain } from './Keychain';
import type { Notifications } from './Notifications';
import type { Connection, Presence, Signal } from './Signals';
import type { Stores } from './Stores';
import type { Streams } from './Streams';
import type { Clipboard, DeviceInfo, Display, Links } from './System';
import type { Unlock } from './Unlock';
import type { VideoTools } from './VideoTools';

/** Everything that an entry point hands to the core. A class takes only the ones that it uses. */
export interface Ports {
  backend: Backend;
  camera: Camera;
  clipboard: Clipboard;
  clock: Clock;
  crypto: Crypto;
  deviceInfo: DeviceInfo;
  display: Display;
  documents: Documents;
  files: Files;
  keychain: Keychain;
  links: Links;
  network: Signal<Connection>;
  notifications: Notifications;
  presence: Signal<Presence>;
  stores: Stores;
  streams: Streams;
  unlock: Unlock;
  videoTools: VideoTools;
}
