import { randomBytes } from 'node:crypto';
import { base64 } from '@scure/base';
import { Decrypter } from 'age-encryption';
import { beforeAll, describe, expect, test } from 'vitest';
import { ageIdentity } from '../../app/src/core/encryption/ageIdentity';
import { EncryptedMediaStore } from '../../app/src/core/encryption/EncryptedMediaStore';
import { sample } from '../core/transfer/transfers';
import expected from '../fixtures/import/expected.json';
import { ACCOUNT } from '../support/hermes/HermesPhone';
import { noHermes, onHermes } from '../support/hermes/onHermes';
import { MemoryMediaStore } from '../support/MemoryMediaStore';
import { testPorts } from '../support/testPorts';
import type * as Flows from './hermesFlows';

if (noHermes) process.stderr.write(`Skipped the tests on Hermes: ${noHermes}.\n`);

describe.skipIf(noHermes)('on the Hermes VM', () => {
  let run: Awaited<ReturnType<typeof onHermes<typeof Flows>>>;
  beforeAll(async () => {
    run = await onHermes(new URL('hermesFlows.ts', import.meta.url));
  });

  test('what is saved, edited and deleted is so after a relaunch', async () => {
    expect(await run('saveAndRelaunch')).toMatchObject([
      { id: 'b', day: '2027-01-06', mood: 4, note: 'ΟΔΟΣ 🌧️', tags: ['sleep', 'work'] },
      { id: 'a', day: '2026-12-30', mood: 1, title: 'Große Straße', tags: ['work'] },
    ]);
  });

  test('search folds case and composes accents, in titles, notes and tags', async () => {
    const found = {
      STRASSE: ['a'],
      οδος: ['b'],
      '🌧': ['b'],
      CAFÉ: ['c'],
      cafe: [],
      wor: ['b', 'a'],
      'work gro': ['a'],
    };
    expect(await run('search', Object.keys(found))).toEqual(found);
  });

  test('the graphs have the right means, gaps and counts', async () => {
    expect(await run('insights')).toEqual({
      mood: [1, null, null, null, null, null, null, 3.5, null],
      clips: [
        ['2026-12-30', 0],
        ['2027-01-04', 1],
      ],
      tags: [
        ['work', 2, 1.5],
        ['sleep', 1, 2],
      ],
    });
  });

  test('two phones merge their edits, and a deletion wins', async () => {
    const [first, second] = await run('mergeTwoPhones');
    expect(first).toMatchObject([
      { id: 'c' },
      { id: 'a', mood: 3, title: 'Renamed 🙂', tags: ['rain', 'walk', 'work'] },
    ]);
    expect(second).toEqual(first);
  });

  test.each(['daylio-2021.csv', 'backup.daylio'] as const)('%s is imported', async (name) => {
    const entries = await run('importFile', base64.encode(sample(name)));
    expect(expected[name]).toMatchObject({
      entries: entries.length,
      firstDay: entries.at(-1)!.day,
      lastDay: entries[0]!.day,
      moodSum: entries.reduce((sum, { mood }) => sum + mood, 0),
      tagUses: entries.flatMap(({ tags }) => tags).length,
    });
  });

  test('it opens what Node encrypted, writes what age opens, and refuses an altered file', async () => {
    const [path, contents] = ['users/someone/meta.json', randomBytes(70_000)];
    const [server, ports] = [new MemoryMediaStore(), testPorts()];
    const media = new EncryptedMediaStore(server, ACCOUNT.root, ports.stores.plain, ports);
    await media.write(path, contents, null);

    const file = base64.encode(server.files.get(path)!.bytes);
    const { written, altered } = await run('reencrypt', path, file);
    const age = new Decrypter();
    age.addIdentity(ageIdentity(ACCOUNT.root));
    expect(written).not.toBe(file);
    expect(contents.equals(await age.decrypt(base64.decode(written)))).toBe(true);
    expect(altered).toBe('unreadable');
  });
});
