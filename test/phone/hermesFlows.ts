// These run on the Hermes VM. hermes.test.ts checks what they give.

import { base64 } from '@scure/base';
import { momentOn } from '../../app/src/core/diary/days';
import { isEntry } from '../../app/src/core/diary/rows';
import { EncryptedMediaStore } from '../../app/src/core/encryption/EncryptedMediaStore';
import { graphsOf } from '../../app/src/core/insights/graphs';
import { meanOf } from '../../app/src/core/insights/tally';
import type { Session } from '../../app/src/core/Session';
import { ACCOUNT, HermesPhone } from '../support/hermes/HermesPhone';

async function phoneWithDiary() {
  const phone = new HermesPhone();
  const session = await phone.launch();
  const at = (day: string, hour: number) => momentOn(day, hour * 60, phone.ports.clock);
  session.diary.addAll([
    { id: 'a', ...at('2026-12-30', 9), mood: 1, title: 'Große Straße', tagNames: ['work'] },
    { id: 'b', ...at('2027-01-06', 9), mood: 2, note: 'ΟΔΟΣ 🌧️', tagNames: ['Work', 'sleep'] },
    { id: 'c', ...at('2027-01-06', 20), mood: 5, title: 'Cafe\u0301', durationSec: 30 },
  ]);
  await phone.ports.clock.idle();
  return { phone, session };
}

const entriesOf = ({ diary }: Session) =>
  diary.entries.map((entry) => ({ ...entry, tags: diary.tags.of(entry).map(({ name }) => name) }));

export async function saveAndRelaunch() {
  const { phone, session } = await phoneWithDiary();
  phone.ports.network.set('none');
  session.diary.edit('b', { mood: 4 });
  session.diary.delete(['c']);
  const relaunched = await phone.launch();
  await phone.ports.clock.idle();
  return entriesOf(relaunched);
}

export async function search(queries: string[]) {
  const { browsing } = (await phoneWithDiary()).session;
  const found = queries.map((query) => {
    browsing.refine({ query });
    return [query, browsing.rows.filter(isEntry).map(({ id }) => id)];
  });
  return Object.fromEntries(found);
}

export async function insights() {
  const { diary } = (await phoneWithDiary()).session;
  const { mood, clips, tags } = graphsOf(diary.entries, diary.tags.byId, 'all', '2027-01-07')!;
  return {
    mood: mood.periods.map((day) => (day.count > 0 ? meanOf(day) : null)),
    clips: clips.periods.map((week) => [week.span.from, week.clips]),
    tags: tags.map((tag) => [tag.subject.name, tag.count, meanOf(tag)]),
  };
}

export async function mergeTwoPhones() {
  const { phone, session: first } = await phoneWithDiary();
  await first.backup.syncNow();
  const second = await new HermesPhone(phone.server).launch();
  await second.backup.syncNow();

  first.diary.edit('a', { mood: 3, tagNames: ['work', 'rain'] });
  first.diary.edit('b', { note: 'Too late' });
  second.diary.edit('a', { title: 'Renamed 🙂', tagNames: ['work', 'walk'] });
  second.diary.delete(['b']);
  for (const { backup } of [first, second, first]) await backup.syncNow();
  return [first, second].map(entriesOf);
}

export async function importFile(file: string) {
  const phone = new HermesPhone();
  const session = await phone.launch();
  await phone.ports.clock.idle();
  await phone.import(base64.decode(file));
  return entriesOf(session);
}

/** Opens a file, and encrypts its contents afresh. Then it alters one bit, and tries again. */
export async function reencrypt(path: string, file: string) {
  const { server, ports } = new HermesPhone();
  const media = new EncryptedMediaStore(server, ACCOUNT.root, ports.stores.plain, ports);
  const etag = server.store(path, base64.decode(file));
  const source = await media.open(path);
  await media.write(path, await source.read(0, source.size), etag);

  const { bytes } = server.files.get(path)!;
  const written = base64.encode(bytes);
  bytes[1000]! ^= 1;
  return { written, altered: await media.read(path, null).catch(({ code }) => code) };
}
