// Usage: npm run soak:server -- [--users 50] [--kills 20] [--seed 1]
import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import { userPrefix } from '@diary/protocol';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';
import { createTestSite } from '../support/server';
import { buildServer, spawnServer, type ServerProcess } from '../support/serverProcess';
import { s3Url, testDisk, testS3, type TestStorage } from '../support/serverStorage';
import { SoakUser } from './serverUser';

const { values: options } = parseArgs({
  options: {
    users: { type: 'string', default: '50' },
    kills: { type: 'string', default: '20' },
    seed: { type: 'string', default: '1' },
  },
});
const random = xoroshiro128plus(Number(options.seed));
const below = (limit: number) => uniformInt(random, 0, limit - 1);
const aWhile = () => sleep(500 + below(1500));

async function soak(name: string, storage: TestStorage, replicaCount: number) {
  const site = await createTestSite({
    ...storage.settings,
    accessTokenSeconds: 86_400,
    guessesPerAccount: 1e6,
  });
  const replicas: ServerProcess[] = [];
  const tally: Record<string, number> = {};
  const count = (event: string) => void (tally[event] = (tally[event] ?? 0) + 1);
  const url = () => replicas[below(replicas.length || 1)]?.url;
  const users = Array.from(
    { length: Number(options.users) },
    () => new SoakUser({ url, below, count }),
  );
  let stormy = true;

  async function killOne() {
    const exitCode = await replicas.shift()!.stop('SIGKILL');
    replicas.push(await spawnServer(site.settings));
    assert.equal(exitCode, null, 'A server had crashed by itself');
  }

  async function storm() {
    for (let round = 0; stormy && round < Number(options.kills); round++) {
      await aWhile();
      await site.cutDatabaseConnections();
      await aWhile();
      await storage.refuseWrites(true);
      await sleep(500);
      await storage.refuseWrites(false);
      await aWhile();
      await killOne();
      count('rounds of cut connections, refused writes and SIGKILL');
    }
  }

  async function live(user: SoakUser) {
    await user.signUp();
    while (stormy) await user.act();
  }

  async function checkStorage({ phone, files, unfinishedSizes, deletedAccounts }: SoakUser) {
    const keys = await storage.keys(userPrefix(phone.grant.userId));
    assert.equal(keys.length, files.size + unfinishedSizes.length, `Stray bytes among ${keys}`);
    for (const deleted of deletedAccounts) {
      assert.deepEqual(await storage.keys(userPrefix(deleted.grant.userId)), []);
      assert.equal((await deleted.at(url()!).refresh()).code, 'account-deleted');
    }
  }

  try {
    while (replicas.length < replicaCount) replicas.push(await spawnServer(site.settings));
    const running = [storm(), ...users.map(live)].map((task) =>
      task.finally(() => (stormy = false)),
    );
    await Promise.allSettled(running);
    await Promise.all(running);
    for (const user of users) await user.verify();

    // Starting runs every job, which saves waiting for the next five-minute mark.
    const restarted = new Date();
    await killOne();
    const waiting =
      'select from graphile_worker.jobs where run_at >= $1 and key is not null and last_error is null';
    while ((await site.sql(waiting, restarted)).length > 0) await sleep(200);
    for (const user of users) await checkStorage(user);
    console.log(
      `${name}: every file matched, quotas added up, and nothing was left behind.`,
      tally,
    );
  } finally {
    await Promise.all(replicas.map((replica) => replica.stop()));
    await site.remove();
    await storage.close();
  }
}

await buildServer();
await soak('One server on disk', await testDisk(), 1);
if (s3Url) await soak('Two replicas on S3', await testS3(), 2);
else console.log('Two replicas on S3: skipped, as TEST_S3_URL is not set (docs/server.md).');
