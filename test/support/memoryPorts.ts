import type { CameraPermissions, Footage } from '../../app/src/core/ports/Camera';
import type { PickedFile } from '../../app/src/core/ports/Documents';
import type { LocalNotification } from '../../app/src/core/ports/Notifications';
import type { Ports } from '../../app/src/core/ports/Ports';
import type { Connection, Presence, Signal } from '../../app/src/core/ports/Signals';
import type { ByteSource } from '../../app/src/core/ports/ByteSource';
import type { UnlockResult } from '../../app/src/core/ports/Unlock';
import { MemoryFiles } from './MemoryFiles';
import { MemoryStores } from './MemoryStores';

class TestSignal<T> implements Signal<T> {
  private readonly listeners = new Set<(value: T) => void>();

  constructor(private value: T) {}

  current = () => this.value;

  subscribe(listener: (value: T) => void) {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  set(value: T) {
    this.value = value;
    this.listeners.forEach((listener) => listener(value));
  }
}

/** The ports that need nothing of Node, so that Hermes can use them too. */
export function memoryPorts() {
  const files = new MemoryFiles();
  const ports = {
    files,
    stores: new MemoryStores(),
    network: new TestSignal<Connection>('wifi'),
    presence: new TestSignal<Presence>('active'),
    deviceInfo: {
      model: 'Test phone',
      locale: 'en-GB',
      region: 'GB' as string | null,
      uses24HourClock: null,
    },
    keychain: {
      values: new Map<string, string>(),
      get: async (key: string): Promise<string | null> => ports.keychain.values.get(key) ?? null,
      set: async (key: string, value: string): Promise<void> =>
        void ports.keychain.values.set(key, value),
      remove: async (key: string): Promise<void> => void ports.keychain.values.delete(key),
    },
    camera: {
      granted: { camera: 'granted', microphone: 'granted' } as CameraPermissions,
      left: [] as (Footage & { modifiedAt: number })[],
      async permissions() {
        return this.granted;
      },
      async requestPermissions() {
        return this.granted;
      },
      async leftovers() {
        return this.left.filter(({ cacheUri }) => files.disk.has(cacheUri));
      },
      deleteCachedFile: async ({ cacheUri }: Footage) => void files.disk.delete(cacheUri),
    },
    videoTools: {
      duration: 10 as number | null,
      async durationSec() {
        return this.duration;
      },
      thumbnail: async (uri: string) =>
        files.put(`cache:${uri}.jpg`, files.bytesAt(uri).slice(0, 16)),
    },
    unlock: {
      result: 'passed' as UnlockResult,
      async available() {
        return this.result !== 'unavailable';
      },
      async prompt() {
        return this.result;
      },
    },
    streams: {
      served: new Map<string, ByteSource>(),
      async serve(source: ByteSource, _contentType: string, signal: AbortSignal) {
        const url = `stream:${Math.random()}`;
        this.served.set(url, source);
        signal.addEventListener('abort', () => this.served.delete(url));
        return url;
      },
    },
    notifications: {
      allowed: true,
      scheduled: [] as LocalNotification[],
      async permitted() {
        return this.allowed;
      },
      async requestPermission() {
        return this.allowed;
      },
      async schedule(notifications: LocalNotification[]) {
        this.scheduled = notifications;
      },
    },
    documents: {
      toPick: null as PickedFile | null,
      shared: [] as { uri: string; bytes: Uint8Array }[],
      async pick() {
        return this.toPick;
      },
      async share(uri: string) {
        this.shared.push({ uri, bytes: files.bytesAt(uri) });
      },
    },
    display: {
      holds: 0,
      keepAwake() {
        this.holds++;
        return () => void this.holds--;
      },
    },
    links: { open: async () => {}, openSettings: async () => {} },
    clipboard: { copy: async () => {} },
  };
  return ports satisfies Omit<Ports, 'backend' | 'clock' | 'crypto'>;
}
