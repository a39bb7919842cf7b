import { cpSync, readFileSync } from 'node:fs';
import { Kysely, Migrator, PostgresDialect } from 'kysely';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { httpBackend } from '../../../app/src/backend/httpBackend';
import { isClip } from '../../../app/src/core/diary/records';
import type { Session } from '../../../app/src/core/Session';
import { startServer } from '../../../server/src';
import { migrations } from '../../../server/src/db/migrations';
import { importInto } from '../../core/transfer/transfers';
import database from '../../fixtures/v1/database.json';
import expected from '../../fixtures/v1/expected.json';
import storedPhone from '../../fixtures/v1/phone.json';
import { launch } from '../../support/launch';
import { createTestSite } from '../../support/server';
import { TestPhone } from '../../support/TestPhone';
import { testPorts, type TestPorts } from '../../support/testPorts';

// test/fixtures/v1 is one small diary as the first release stored it. Those files never change:
// when this fails, the code needs a migration.

const fixture = (name: string) => new URL(`../../fixtures/v1/${name}`, import.meta.url);
const bytes = (base64: string) => new Uint8Array(Buffer.from(base64, 'base64'));

async function openApp(ports: TestPorts, defaultAddress: string | null = null) {
  const core = await launch({
    ...ports,
    backend: httpBackend({ ...ports, defaultAddress, allowHttp: true }),
  });
  onTestFinished(() => core.session?.dispose());
  return core;
}

async function updatedPhone() {
  const ports = testPorts();
  ports.network.set('none');
  for (const entry of Object.entries(storedPhone.keychain)) await ports.keychain.set(...entry);
  for (const entry of Object.entries(storedPhone.plain)) ports.stores.plain.set(...entry);
  for (const { id, key, values } of storedPhone.stores) {
    const store = await ports.stores.openEncrypted(id, bytes(key));
    for (const entry of Object.entries(values)) store.set(...entry);
  }
  for (const [uri, base64] of Object.entries(storedPhone.files))
    ports.files.put(uri, bytes(base64));
  ports.files.move();

  const session = (await openApp(ports)).session!;
  await session.diary.replica.loading;
  return { ports, session };
}

async function expectVideos({ diary, backup, clipFiles }: Session, { files }: TestPorts) {
  const clips = diary.entries.filter(isClip);
  expect(clips).toHaveLength(2);
  for (const clip of clips) {
    await backup.downloads.keep(clip);
    expect(files.bytesAt(clipFiles.videoUri(clip)!)).toEqual(bytes(expected.video));
  }
}

test('the phone opens it after an update that moved its folder, still signed in and with its draft', async () => {
  const { ports, session } = await updatedPhone();
  expect(session.diary.replica.snapshot()).toMatchObject(expected.records);
  expect(session.drafts.all).toMatchObject(expected.drafts);
  expect(session.device.wifiOnly).toBe(true);
  await expectVideos(session, ports);
});

test('the server gives it to a new phone, by password or by recovery code', async () => {
  const site = await createTestSite();
  onTestFinished(site.remove);
  const db = new Kysely({
    dialect: new PostgresDialect({ pool: new pg.Pool({ connectionString: site.databaseUrl }) }),
  });
  await new Migrator({ db, provider: { getMigrations: async () => migrations } }).migrateTo(
    '001-accounts-and-files',
  );
  await db.destroy();
  for (const [table, rows] of Object.entries(database)) {
    await site.sql(
      `insert into ${table} select * from json_populate_recordset(null::${table}, $1)`,
      JSON.stringify(rows),
    );
  }
  cpSync(fixture('server'), site.dataDir, { recursive: true });
  const server = await startServer(site.settings, { write() {} });
  onTestFinished(server.stop);

  for (const code of [null, expected.recoveryCode]) {
    const ports = testPorts();
    const core = await openApp(ports, server.url);
    if (code) await core.waysBack.resetPassword(expected.email, 'lantern orchard tide', code);
    else await core.account.signIn(expected.email, expected.password);
    await core.session!.backup.syncNow();
    expect(core.session!.diary.replica.snapshot()).toMatchObject(expected.records);
    await expectVideos(core.session!, ports);
  }
});

test('its export imports as the same diary', async () => {
  const described = ({ diary, crisisPlan }: Session) => ({
    entries: diary.entries.map((entry) => ({
      ...entry,
      ...{ id: null, stamps: null, importId: null, remote: null },
      tagIds: diary.tags.of(entry).map(({ name }) => name),
    })),
    plan: crisisPlan.current.text,
    people: crisisPlan.current.contacts.map(({ label, phoneText }) => [label, phoneText]),
  });
  const phone = await TestPhone.open();
  await importInto(phone, readFileSync(fixture('export.zip')));
  expect(described(phone.session)).toEqual(described((await updatedPhone()).session));
  await expectVideos(phone.session, phone.ports);
});

test('the stored thumbnails are found', async () => {
  const { session } = await updatedPhone();
  const clips = session.diary.entries.filter(isClip);
  const results = await Promise.all(clips.map((clip) => session.clipFiles.hasThumbnail(clip)));
  expect(results).toEqual([true, true]);
});
