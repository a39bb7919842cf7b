import { reaction } from 'mobx';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { exerciseById } from '../../../app/src/core/exercises/catalogue';
import { videoPath } from '../../../protocol/src';
import { digest, noise } from '../../support/testBytes';
import { TestAccount, TestPhone } from '../../support/TestPhone';
import { unzip } from '../../support/unzip';
import { exporterOn, exportZip } from './transfers';

const videosIn = (members: Record<string, Buffer>) =>
  Object.keys(members).flatMap((path) =>
    path.startsWith('videos/') ? digest(members[path]!) : [],
  );

/** A new phone, whose two clips are only in the backup. */
async function restoredPhone() {
  const first = await TestPhone.open();
  const clips = [];
  for (const seed of [1, 2]) {
    clips.push(await first.saveClip({}, noise(900_000, seed)));
    await first.settle();
  }
  const phone = await TestPhone.open(first.account);
  await phone.settle();
  return { phone, clips };
}

test('the ZIP holds dated videos and three documents, for the days that were chosen', async () => {
  const phone = await TestPhone.open();
  await phone.saveClip({ container: 'mov' });
  await phone.settle();
  await phone.saveClip();
  await phone.saveClip({ day: '2026-01-01', title: 'Too early', tagNames: ['early'] });
  const exporter = exporterOn(phone);
  exporter.setRange({ from: '2027-01-01', to: null });

  const members = await unzip(await exportZip(phone, exporter));
  expect(exporter.ready?.name).toBe('video-diary-2027-01-01-to-2027-01-07.zip');
  expect(Object.keys(members).filter((path) => !path.startsWith('thumbnails/'))).toEqual([
    'videos/2027-01-07_08-15.mov',
    'videos/2027-01-07_08-15_2.mp4',
    'diary.json',
    'diary.csv',
    'index.html',
  ]);
  expect(JSON.parse(String(members['diary.json'])).entries).toHaveLength(2);
  expect(Object.values(members).join()).not.toMatch(/early/);

  await exporter.discard();
  expect(await phone.ports.files.scratch.names()).toEqual([]);
});

test('what the user wrote stays text in the spreadsheet and on the page', async () => {
  const phone = await TestPhone.open();
  phone.checkIn({ title: '=1+1', note: '@SUM(A1)\n<script>x</script>', tagNames: ['-"><img>'] });
  const members = await unzip(await exportZip(phone));
  expect(Papa.parse(String(members['diary.csv']), { header: true }).data[0]).toMatchObject({
    title: "'=1+1",
    note: "'@SUM(A1)\n<script>x</script>",
    tags: `'-"><img>`,
  });
  expect(String(members['index.html'])).toContain('&lt;script&gt;x');
  expect(String(members['index.html'])).not.toMatch(/<script|<img/);
});

test.each([';', '\t'])('the CSV has no formula when it is split at %j', async (delimiter) => {
  const phone = await TestPhone.open();
  phone.checkIn({ note: 'a;=1+1;b\t@SUM(A1)\n=2+2\n-3+3' });
  const csv = String((await unzip(await exportZip(phone)))['diary.csv']);
  const cells = csv.split('\n').flatMap((line) => line.split(delimiter));
  expect(cells).toContain("'=2+2");
  expect(cells.filter((cell) => /^[=+\-@]/.test(cell))).toEqual([]);
});

test('the page hides the exercise of a private clip', async () => {
  const phone = await TestPhone.open();
  await phone.saveClip({ private: true, exerciseId: 'diet-01' });
  const html = String((await unzip(await exportZip(phone)))['index.html']);
  const { title } = exerciseById('diet-01')!;
  expect(html).toContain(title);
  expect(html.replace(/<details>[^]*<\/details>/, '')).not.toContain(title);
});

test('selecting another range clears the error about space', async () => {
  const phone = await TestPhone.open();
  const exporter = exporterOn(phone);
  phone.ports.files.free = 1e6;
  await expect(exportZip(phone, exporter)).rejects.toThrow('Not enough space');
  exporter.setRange({ from: '2027-01-01', to: null });
  expect(exporter.job.failure).toBeNull();
});

test('a metadata export warns when the diary has not been restored', async () => {
  const phone = new TestPhone(new TestAccount());
  phone.ports.network.set('none');
  await phone.relaunch();
  await exporterOn(phone).exportMetadata();
  expect(phone.session.notices.latest?.text).toMatch(/not been restored/);
});

test('remote clips are fetched, and not left on the phone', async () => {
  const { phone } = await restoredPhone();
  const members = await unzip(await exportZip(phone));
  expect(videosIn(members)).toEqual([1, 2].map((seed) => digest(noise(900_000, seed))));
  expect(phone.session.clipFiles.videos).toEqual([]);
  expect(await phone.ports.files.scratch.names()).toEqual(['video-diary-2027-01-07.zip']);
});

test('a video that breaks off half-way is named, and none of it is in the ZIP', async () => {
  const { phone, clips } = await restoredPhone();
  const { server, userId } = phone.account;
  server.files.get(videoPath(userId, clips[0]!.id))!.bytes[500_000]! ^= 1;
  const exporter = exporterOn(phone);
  const members = await unzip(await exportZip(phone, exporter));
  expect(videosIn(members)).toEqual([digest(noise(900_000, 2))]);
  expect(exporter.ready?.leftOut).toMatchObject([
    { clip: { id: clips[0]!.id }, problem: 'unreadable' },
  ]);
  expect(String(members['index.html'])).toContain('could not be included');
});

test('offline, it exports what is here and names the rest', async () => {
  const { phone } = await restoredPhone();
  phone.ports.network.set('none');
  await phone.saveClip({}, noise(100));
  const exporter = exporterOn(phone);
  const members = await unzip(await exportZip(phone, exporter));
  expect(videosIn(members)).toEqual([digest(noise(100))]);
  expect(JSON.parse(String(members['diary.json'])).entries).toHaveLength(3);
  expect(exporter.ready?.leftOut.map(({ problem }) => problem)).toEqual(['network', 'network']);
});

test('a refused unlock, a full phone and stopping each leave nothing', async () => {
  const { phone } = await restoredPhone();
  const { files, documents, display } = phone.ports;
  await exporterOn(phone, false).exportEverything();
  await exporterOn(phone, false).exportMetadata();

  const exporter = exporterOn(phone);
  files.free = 21e6;
  await exporter.exportEverything();
  expect(exporter.job.failure).toMatchObject({ freeBytes: 21e6 });

  files.free = null;
  reaction(() => exporter.job.fraction > 0.6, exporter.job.stop);
  await exporter.exportEverything();
  expect([exporter.ready, exporter.job.failure]).toEqual([null, null]);
  expect([await files.scratch.names(), documents.shared, display.holds]).toEqual([[], [], 0]);
});

test('the metadata is shared as JSON, and removed once there has been time to read it', async () => {
  const phone = await TestPhone.open();
  await phone.saveClip({ title: 'Morning', mood: 4, tagNames: ['sleep'] });
  await exporterOn(phone).exportMetadata();
  expect(JSON.parse(Buffer.from(phone.ports.documents.shared[0]!.bytes).toString())).toMatchObject({
    format: 'video-diary',
    entries: [{ title: 'Morning', mood: 4, tags: ['sleep'], durationSec: 10, video: null }],
  });
  expect(await phone.ports.files.scratch.names()).toHaveLength(1);
  await phone.ports.clock.advance(120_000);
  expect(await phone.ports.files.scratch.names()).toEqual([]);
});
