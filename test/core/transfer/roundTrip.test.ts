import { zipSync } from 'fflate';
import { beforeAll, expect, test } from 'vitest';
import { momentOn } from '../../../app/src/core/diary/days';
import { planKinds } from '../../../app/src/core/transfer/diaryFile';
import { digest, noise } from '../../support/testBytes';
import { TestPhone } from '../../support/TestPhone';
import { unzip } from '../../support/unzip';
import { choose, exporterOn, exportZip, importInto } from './transfers';

/** All that the user can see, without the ids that differ from one account to another. */
function contentsOf({ diary, session, ports }: TestPhone) {
  const { tables } = diary.replica;
  const hidden = { id: null, stamps: null, tagIds: null, importId: null, remote: null };
  const videoOf = (id: string | null) => {
    const clip = diary.clip(id ?? '');
    return clip && digest(ports.files.bytesAt(session.clipFiles.videoUri(clip)!));
  };
  return {
    entries: diary.entries.map((entry) => ({
      ...entry,
      ...hidden,
      tags: diary.tags.of(entry).map(({ name, color }) => [name, color]),
      video: videoOf(entry.id),
    })),
    plan: planKinds.flatMap((kind) =>
      tables[kind].all.map((item) => ({
        ...item,
        ...hidden,
        clipId: 'clipId' in item && videoOf(item.clipId),
      })),
    ),
    message: videoOf(diary.preferences.messageClipId),
    drafts: session.drafts.all,
  };
}

let source: TestPhone;
let zip: Uint8Array;

beforeAll(async () => {
  source = await TestPhone.open();
  const { diary, ports } = source;
  ports.clock.offsetMin = -600;
  const message = await source.saveClip({}, noise(300_000, 1));
  await source.settle();
  await source.saveClip({}, noise(300_000, 2));
  await source.settle();
  const details = {
    title: '=Żółw 🐢',
    note: "'=so\n\n<b>x</b>\n- tea;'+1",
    private: true,
    mood: 1,
  } as const;
  const exercise = { exerciseId: 'diet-01', promptIndex: 1, container: 'mov' } as const;
  await source.saveClip({ ...details, ...exercise, tagNames: ['sleep', 'a, b'] }, noise(9, 3));
  source.checkIn({ ...momentOn('2020-02-29', null, ports.clock), note: 'x'.repeat(20_000) });
  diary.tags.recolor(diary.tags.named('sleep')!, 'rose');
  diary.setPreferences({ messageClipId: message.id });
  const createdAt = diary.replica.now();
  diary.replica.add({
    crisisNotes: [{ id: 'note', text: 'Put the kettle on.', createdAt }],
    crisisContacts: [{ id: 'contact', label: 'Sister', phoneText: '07700 900123', createdAt }],
    points: [{ id: 'point', text: 'Ask about sleep', position: 0 }],
    extracts: [{ id: 'part', clipId: message.id, bounds: { startSec: 1, endSec: 4 }, position: 0 }],
    appointments: [{ id: 'visit', day: '2026-12-01', agreed: 'Walks', createdAt }],
  });
  zip = await exportZip(source);
});

test('the ZIP gives another account the same diary, once, and undoing takes it all away', async () => {
  const phone = await TestPhone.open();
  const empty = contentsOf(phone);
  await importInto(phone, zip);
  const importer = await importInto(phone, zip);
  expect(contentsOf(phone)).toEqual(contentsOf(source));
  await phone.settle();
  expect(phone.diary.entries.filter(({ remote }) => remote === 'stored')).toHaveLength(3);

  await importer.undo(importer.past[0]!);
  await phone.settle();
  expect(contentsOf(phone)).toEqual(empty);
  expect([...phone.ports.files.disk.keys()]).toEqual([]);

  await importInto(phone, zip);
  expect(contentsOf(phone)).toEqual(contentsOf(source));
});

test('so does the ZIP after it was unpacked and zipped again', async () => {
  const phone = await TestPhone.open();
  await importInto(phone, zipSync({ 'my diary': await unzip(zip) }));
  expect(contentsOf(phone)).toEqual(contentsOf(source));
});

test('of two clips alike but for their videos, the one that was deleted comes back', async () => {
  for (const index of [1, 2]) {
    const phone = await TestPhone.open();
    await importInto(phone, zip);
    phone.diary.delete([phone.diary.entries[index]!.id]);
    await importInto(phone, zip);
    expect(contentsOf(phone).entries).toEqual(contentsOf(source).entries);
  }
});

test('a kill at any write loses and doubles nothing', async () => {
  for (let fatalWrite = 1, killed = true; killed; fatalWrite++) {
    const phone = await TestPhone.open();
    phone.ports.network.set('none');
    const importer = await choose(phone, zip);
    const { store, ports } = phone;
    const [set, put] = [store.set.bind(store), ports.files.put.bind(ports.files)];
    let writes = 0;
    const survive = () => {
      if (++writes >= fatalWrite) throw new Error('Killed');
    };
    store.set = (...value) => (survive(), set(...value));
    ports.files.put = (...file) => (survive(), put(...file));
    await importer.import();
    killed = writes >= fatalWrite;

    writes = -Infinity;
    await phone.relaunch();
    await importInto(phone, zip);
    expect(contentsOf(phone), `write ${fatalWrite}`).toEqual(contentsOf(source));
  }
});

test('a damaged video is named, and a good copy mends it', async () => {
  const phone = await TestPhone.open();
  const importer = await importInto(phone, zip.with(1000, zip[1000]! ^ 1));
  expect(importer.stage).toMatchObject({ outcome: { added: 4, damaged: { length: 1 } } });
  expect(phone.session.clipFiles.videos).toHaveLength(2);
  await importInto(phone, zip);
  expect(contentsOf(phone)).toEqual(contentsOf(source));
});

test('the metadata alone gives check-ins, which the ZIP turns into clips', async () => {
  await exporterOn(source).exportMetadata();
  const phone = await TestPhone.open();
  await importInto(phone, source.ports.documents.shared.at(-1)!.bytes);
  expect(phone.diary.entries.map(({ durationSec }) => durationSec)).toEqual(Array(4).fill(null));
  await importInto(phone, zip);
  expect(contentsOf(phone)).toEqual(contentsOf(source));
});

test('our CSV gives the same words, and adds nothing to the diary that it came from', async () => {
  const csv = (await unzip(zip))['diary.csv']!;
  const words = (phone: TestPhone) =>
    contentsOf(phone)
      .entries.map((it) => [it.day, it.mood, it.title, it.note, it.private, it.tags.length].join())
      .sort();
  const phone = await TestPhone.open();
  await importInto(phone, csv);
  expect(words(phone)).toEqual(words(source));
  expect((await choose(source, csv)).stage).toMatchObject({ proposal: { fresh: [] } });

  await importInto(phone, zip);
  await importInto(phone, zip);
  expect(phone.diary.entries.map(({ durationSec }) => durationSec)).toEqual([10, 10, 10, null]);
});

test('a phone without room for the videos is left as it was', async () => {
  const phone = await TestPhone.open();
  phone.ports.files.free = 20.1e6;
  await expect(importInto(phone, zip)).rejects.toThrow('Not enough space');
  expect(phone.diary.entries).toEqual([]);
});
