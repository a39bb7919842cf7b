import { fromByteArray } from 'react-native-quick-base64';
import TcpSockets from 'react-native-tcp-socket';
import type { Ports } from '../core/ports/Ports';
import { crypto } from './crypto';
import { phoneDocuments } from './files/phoneDocuments';
import { phoneFiles } from './files/phoneFiles';
import { keychain } from './keychain';
import { localNotifications } from './localNotifications';
import { mmkvStores } from './mmkvStores';
import { presence } from './presence';
import { loopbackStreams } from './streams/loopbackStreams';
import { clipboard, links, phoneDisplay, readDeviceInfo, getTimeZone } from './system';
import { createTimeZoneAwareClock } from './timeZoneAwareClock';
import { unlock } from './unlock';
import { camera } from './video/camera';
import { videoTools } from './video/videoTools';
import { watchNetwork } from './watchNetwork';

/** The phone's own abilities. The entry point chooses the backend. */
export function phonePorts(): Omit<Ports, 'backend'> {
  const files = phoneFiles();
  const tcp = { createServer: TcpSockets.createServer, encodeBase64: fromByteArray };
  return {
    camera,
    clipboard,
    clock: createTimeZoneAwareClock(getTimeZone, presence),
    crypto,
    deviceInfo: readDeviceInfo(),
    display: phoneDisplay(),
    documents: phoneDocuments(files.scratch),
    files,
    keychain,
    links,
    network: watchNetwork(),
    notifications: localNotifications(),
    presence,
    stores: mmkvStores(),
    streams: loopbackStreams(tcp, { crypto, presence }),
    unlock,
    videoTools,
  };
}
