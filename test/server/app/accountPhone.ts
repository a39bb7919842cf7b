import { randomUUID } from 'node:crypto';
import type { Fetch } from '../../../app/src/backend/http';
import { httpBackend } from '../../../app/src/backend/httpBackend';
import { launch } from '../../support/launch';
import { quickCrypto } from '../../support/quickCrypto';
import { testPorts } from '../../support/testPorts';

export const PASSWORD = 'kettle window heron';
export const NEW_PASSWORD = 'lantern orchard tide';

export const newEmail = () => `${randomUUID()}@example.com`;

type Fault = (send: () => Promise<Response>) => Promise<Response>;

export const loseReply: Fault = async (send) => {
  await send();
  throw new TypeError('Network request failed');
};

/** A real core on a phone in memory, whose requests can be watched and spoilt. */
export async function newPhone(defaultAddress: string) {
  const hardware = { ...testPorts(), crypto: quickCrypto };
  const sent: { url: string; text: string }[] = [];
  /** By the request's path. */
  const faults = new Map<string, Fault>();
  let launches = 0;

  function start() {
    const thisLaunch = ++launches;
    const send: Fetch = async (url, init) => {
      const killed = thisLaunch !== launches;
      if (killed || hardware.network.current() === 'none') throw new TypeError('No network');
      sent.push({ url, text: JSON.stringify(init.headers) + String(init.body) });
      const fault = faults.get(new URL(url).pathname);
      return fault ? fault(() => fetch(url, init)) : fetch(url, init);
    };
    const backend = httpBackend({ ...hardware, defaultAddress, allowHttp: true, fetch: send });
    return launch({ ...hardware, backend });
  }

  return {
    ...hardware,
    sent,
    faults,
    core: await start(),
    get account() {
      return this.core.account;
    },
    get signedIn() {
      return this.core.account.signedIn!;
    },
    async relaunch() {
      this.core.account.diary.close();
      this.core = await start();
    },
    /** What the app does when its access token draws a 401. */
    renew() {
      return this.signedIn.renew(this.signedIn.token());
    },
    write(note: string) {
      const moment = { createdAt: '2027-01-07T08:15:00.000Z', day: '2027-01-07', utcOffsetMin: 0 };
      this.core.session!.diary.add({ ...moment, mood: 3, note });
    },
    async notes() {
      const { diary } = this.core.session!;
      await diary.replica.loading;
      return diary.entries.map(({ note }) => note);
    },
    /** Lets the server and the phone hear from each other. */
    async sync() {
      await this.core.account.refreshStatus();
      await this.core.session!.backup.syncNow();
    },
  };
}

/** A phone with a new account, whose one entry says "heron" and is backed up. */
export async function phoneWithDiary(address: string) {
  const email = newEmail();
  const phone = await newPhone(address);
  await phone.account.signUp(email, PASSWORD);
  phone.write('heron');
  await phone.sync();
  return { phone, email };
}

export async function secondPhone(address: string, email: string, password = PASSWORD) {
  const phone = await newPhone(address);
  await phone.account.signIn(email, password);
  await phone.sync();
  return phone;
}
