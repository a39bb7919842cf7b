import { reaction } from 'mobx';
import type { Ports } from '../../app/src/core/ports/Ports';
import type { Signal } from '../../app/src/core/ports/Signals';
import { systemClock } from '../../app/src/core/systemClock';
import { browserCamera } from './browserCamera';
import { browserCrypto } from './browserCrypto';
import { browserDocuments } from './browserDocuments';
import { BrowserFolder } from './BrowserFolder';
import { BrowserStreams } from './BrowserStreams';
import { browserVideoTools } from './browserVideoTools';
import { EncryptedStore } from './EncryptedStore';
import { fileSource } from './fileSource';
import { serveLocalAddresses } from './localAddresses';
import { localStore } from './localStore';
import { SYSTEM_SETTINGS, type Simulator } from './Simulator';

export async function browserPorts(simulator: Simulator): Promise<Omit<Ports, 'backend'>> {
  const streams = new BrowserStreams();
  await serveLocalAddresses(async (url) => streams.served.get(url) ?? servedFile(url));
  await BrowserFolder.unfinished.erase();
  const secrets = localStore(`${simulator.profile}/keychain`);
  const { locale } = new Intl.DateTimeFormat().resolvedOptions();

  return {
    camera: browserCamera,
    clipboard: { copy: (text) => navigator.clipboard.writeText(text) },
    clock: {
      ...systemClock,
      now: () => systemClock.now() + simulator.skippedMs,
      monotonic: () => systemClock.monotonic() + simulator.skippedMs,
    },
    crypto: browserCrypto,
    deviceInfo: {
      model: 'Browser',
      locale,
      region: new Intl.Locale(locale).region ?? null,
      uses24HourClock: null,
    },
    display: { keepAwake },
    documents: browserDocuments,
    files: {
      folder: (id) => new BrowserFolder(`documents-${id}`),
      scratch: new BrowserFolder('scratch'),
      freeBytes: async () => simulator.settings.freeBytes,
    },
    keychain: {
      get: async (key) => secrets.get(key) ?? null,
      set: async (key, value) => secrets.set(key, value),
      remove: async (key) => secrets.remove(key),
    },
    links: {
      open: async (url) => simulator.open(url),
      openSettings: async () => simulator.open(SYSTEM_SETTINGS),
    },
    network: signalOf(() => simulator.connection),
    notifications: {
      permitted: async () => simulator.settings.notificationsAllowed,
      requestPermission: async () => simulator.settings.notificationsAllowed,
      schedule: async (reminders) => simulator.schedule(reminders),
    },
    presence: signalOf(() => simulator.presence),
    stores: {
      plain: localStore(`${simulator.profile}/plain`),
      openEncrypted: (id, key) => EncryptedStore.open(id, key),
      erase: (id) => EncryptedStore.erase(id),
    },
    streams,
    unlock: {
      available: async () => simulator.settings.passcode,
      prompt: (reason) => simulator.askToUnlock(reason),
    },
    videoTools: browserVideoTools,
  };
}

async function servedFile(uri: string) {
  const file = await (await BrowserFolder.handleAt(uri)).getFile();
  return { source: fileSource(file), contentType: file.type };
}

function signalOf<T>(current: () => T): Signal<T> {
  return { current, subscribe: (listener) => reaction(current, (value) => listener(value)) };
}

function keepAwake() {
  // A hidden tab is refused, and has no screen to keep on.
  const lock = navigator.wakeLock.request().catch(() => null);
  return () => void lock.then((held) => held?.release());
}
