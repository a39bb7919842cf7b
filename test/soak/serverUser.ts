import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { accountRoutes, accountStatus, grant, metaPath, UPLOAD_PART_BYTES } from '@diary/protocol';
import {
  call,
  digest,
  newAccount,
  succeeded,
  WireClient,
  type Answer,
} from '../support/serverClient';

/** Every file is a different slice of this, so remembering one costs nothing. */
const noise = randomBytes(4 * UPLOAD_PART_BYTES);

export interface World {
  /** One of the replicas that are running, if any is. */
  url(): string | undefined;
  below(limit: number): number;
  count(event: string): void;
}

/** Keeps asking until the server answers, and remembers exactly what it was promised. */
export class SoakUser {
  readonly files = new Map<string, Buffer>();
  readonly unfinishedSizes: number[] = [];
  readonly deletedAccounts: WireClient[] = [];
  phone!: WireClient;
  private metaEtag: string | undefined;

  constructor(private readonly world: World) {}

  async signUp() {
    const json = newAccount();
    let answer = await this.insistAt((url) => call(url, 'POST', accountRoutes.signUp, { json }));
    if (answer.code === 'email-taken') {
      const credential = { kind: 'password', proof: json.password.proof };
      answer = await this.insistAt((url) =>
        call(url, 'POST', accountRoutes.signIn, { json: { ...json, credential } }),
      );
    }
    this.phone = new WireClient('', json, grant.parse(answer.json));
  }

  act() {
    const roll = this.world.below(100);
    const path = [...this.files.keys()][this.world.below(this.files.size || 1)];
    if (!path || roll < 35) return this.upload(this.phone.newPath());
    if (roll < 40) return path.endsWith('.mp4') ? this.upload(path) : this.leaveUnfinished();
    if (roll < 55) return this.writeMeta();
    if (roll < 80) return this.read(path);
    return roll < 98 ? this.delete(path) : this.deleteAccount();
  }

  /** Once the faults have stopped. */
  async verify() {
    // A write of the metadata that was cut off counts until the next one succeeds.
    await this.writeMeta();
    for (const path of this.files.keys()) await this.read(path);
    const { files } = await this.phone.at(this.world.url()!).list();
    assert.deepEqual(
      files.map(({ path }) => path),
      [...this.files.keys()].sort(),
    );

    const sizes = [
      ...[...this.files.values()].map(({ length }) => length),
      ...this.unfinishedSizes,
    ];
    const status = await this.insist((phone) => phone.call('GET', accountRoutes.account));
    assert.equal(
      accountStatus.parse(status.json).usedBytes,
      sizes.reduce((sum, size) => sum + size),
    );
  }

  private async upload(path: string) {
    const bytes = this.someBytes(this.world.below(8) ? 300_000 : 3 * UPLOAD_PART_BYTES);
    const location = await this.begin(path, bytes);
    for (let acknowledged = 0; acknowledged < bytes.length;) {
      let answer = await this.insist((phone) => phone.sendPart(location, acknowledged, bytes));
      if (answer.code === 'offset-conflict')
        answer = await this.insist((phone) => phone.head(location));
      assert.ok(succeeded(answer).offset >= acknowledged, 'An upload went backwards');
      acknowledged = answer.offset;
    }
    this.files.set(path, bytes);
    this.world.count('uploads');
  }

  private async leaveUnfinished() {
    const location = await this.begin(this.phone.newPath(), noise);
    await this.insist((phone) => phone.sendPart(location, 0, noise));
    this.unfinishedSizes.push(noise.length);
  }

  private async begin(path: string, { length }: Buffer) {
    return succeeded(await this.insist((phone) => phone.create(path, length))).headers.location!;
  }

  private async writeMeta() {
    const [path, bytes] = [metaPath(this.phone.grant.userId), this.someBytes(30_000)];
    const { status } = await this.insist((phone) => phone.put(path, bytes, this.metaEtag));
    // With one writer, 412 can only mean that an attempt whose reply was lost got through.
    assert.ok([204, 412].includes(status), `A write was answered with ${status}`);
    this.files.set(path, bytes);
    this.metaEtag = (await this.read(path)).headers.etag;
    this.world.count('writes');
  }

  private async read(path: string) {
    const answer = succeeded(await this.insist((phone) => phone.file('GET', path)));
    assert.equal(digest(answer.body), digest(this.files.get(path)!), 'A file has changed');
    this.world.count('reads');
    return answer;
  }

  private async delete(path: string) {
    succeeded(await this.insist((phone) => phone.file('DELETE', path)));
    assert.equal((await this.insist((phone) => phone.file('GET', path))).status, 404);
    this.files.delete(path);
    if (path.endsWith('.json')) this.metaEtag = undefined;
    this.world.count('deletions');
  }

  private async deleteAccount() {
    const { status, code } = await this.insist((phone) => phone.deleteAccount());
    assert.ok(status === 204 || code === 'account-deleted');
    this.deletedAccounts.push(this.phone);
    this.files.clear();
    this.unfinishedSizes.length = 0;
    this.metaEtag = undefined;
    this.world.count('accounts deleted');
    await this.signUp();
  }

  private someBytes(limit: number) {
    const start = this.world.below(UPLOAD_PART_BYTES);
    return noise.subarray(start, start + 1 + this.world.below(limit));
  }

  private insist(ask: (phone: WireClient) => Promise<Answer>) {
    return this.insistAt((url) => ask(this.phone.at(url)));
  }

  private async insistAt(ask: (url: string) => Promise<Answer>) {
    for (let attempt = 0; attempt < 1000; attempt++) {
      const url = this.world.url();
      const answer = url && (await ask(url).catch(() => undefined));
      if (answer && answer.status !== 503) {
        assert.notEqual(answer.status, 500);
        return answer;
      }
      if (url) this.world.count('requests repeated');
      await sleep(100 + this.world.below(300));
    }
    assert.fail('The server never recovered');
  }
}
