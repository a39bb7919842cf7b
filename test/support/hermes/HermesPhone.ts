import { Device } from '../../../app/src/core/Device';
import { bytesSource } from '../../../app/src/core/media/bytesSource';
import { Notices } from '../../../app/src/core/Notices';
import type { Clock } from '../../../app/src/core/ports/Clock';
import type { Crypto } from '../../../app/src/core/ports/Crypto';
import { Session } from '../../../app/src/core/Session';
import { Importer } from '../../../app/src/core/transfer/import/Importer';
import { browserCrypto } from '../../../dev/browser/browserCrypto';
import { MemoryMediaStore } from '../MemoryMediaStore';
import { memoryPorts } from '../memoryPorts';

export const ACCOUNT = {
  userId: '7b0e5c1a-3f52-4d8e-9a46-0c1d2e3f4a5b',
  root: new Uint8Array(32).fill(7),
};

export const javaScriptCrypto: Crypto = {
  ...browserCrypto,
  randomBytes: (length) => Uint8Array.from({ length }, () => Math.random() * 256),
};

/** The VM's timers ignore their delay, so only a task that is just giving way is run. */
class HermesClock implements Clock {
  private readonly shiftMs = Date.parse('2027-01-07T22:00:00Z') - Date.now();
  private waiting = 0;

  now = () => Date.now() + this.shiftMs;
  monotonic = () => Date.now();
  utcOffsetMin = () => 0;

  after(ms: number, task: () => void) {
    let cancelled = ms > 0;
    this.waiting++;
    setTimeout(() => {
      this.waiting--;
      if (!cancelled) task();
    });
    return () => void (cancelled = true);
  }

  /** Resolves when the app has nothing left to do. */
  async idle() {
    do await new Promise((resume) => setTimeout(resume));
    while (this.waiting > 0);
  }
}

/** A phone in memory that needs nothing of Node. Those that share a server share an account. */
export class HermesPhone {
  readonly ports;
  private session?: Session;

  constructor(
    readonly server = new MemoryMediaStore(),
    crypto = javaScriptCrypto,
  ) {
    this.ports = { ...memoryPorts(), clock: new HermesClock(), crypto };
  }

  /** Kills the app if it is running, and opens it. */
  async launch() {
    const { ports, server } = this;
    this.session?.dispose();
    const owner = { ...ACCOUNT, isNew: false, connected: true, media: () => server };
    const surroundings = { ports, device: new Device(ports), notices: new Notices() };
    return (this.session = await Session.open(owner, surroundings));
  }

  /** Of a file that raises no questions. */
  async import(file: Uint8Array) {
    this.ports.documents.toPick = { ...bytesSource(file), name: 'history', async release() {} };
    const importer = new Importer(this.session!);
    await importer.choose();
    await importer.import();
    if (importer.stage.at !== 'done') throw importer.job.failure ?? new Error(importer.stage.at);
    return importer;
  }
}
