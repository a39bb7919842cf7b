import assert from 'node:assert/strict';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { metaPath, recentMetaPath, thumbnailPath, videoPath } from '@diary/protocol';
import { isClip, type Snapshot } from '../../../app/src/core/diary/records';
import { TestAccount, TestPhone } from '../TestPhone';
import { Dice } from './Dice';
import { Facts } from './Facts';
import { Wire } from './Wire';

/** Every title and note holds this, so that any trace of an entry's words can be found. */
export const wordsOf = (id: string) => `words of ${id}`;

/** Three real sessions and one server, with the promises that must hold between them. */
export class World {
  readonly dice;
  readonly wire;
  readonly phones;
  readonly account = new TestAccount();
  /** Clips whose video must exist somewhere. */
  readonly recordings = new Set<string>();
  readonly deletedByUser = new Set<string>();
  private rolledBack = false;

  /** The ETag of `meta.recent.json` after a rollback, until that version is overwritten. */
  private restoredRecentEtag: string | undefined;
  private known = new Facts([]);
  private knownToServer = new Facts([]);
  private readonly decoded = new Map<string, Snapshot>();

  constructor(seed: number) {
    this.dice = new Dice(seed);
    this.wire = new Wire(this.dice);
    this.phones = [0, 1, 2].map(() => {
      const phone = new TestPhone(this.account, this.wire.linkTo(this.account.server));
      phone.ports.crypto = { ...phone.ports.crypto, randomBytes: this.dice.bytes };
      return phone;
    });
  }

  /** What must hold after every step. */
  async check() {
    await nextTurn();
    const [known, knownToServer] = await this.facts();
    assert.deepEqual(known.forgottenSince(this.known), [], 'a change was lost everywhere');
    if (this.restoredRecentEtag && this.restoredRecentEtag !== this.getRecentEtag()) {
      // A round that spans the rollback can drop records that it had moved into the rolled-back
      // `meta.json`. Its device still has them, and `finish` asserts that they are uploaded again.
      this.restoredRecentEtag = undefined;
    } else {
      assert.deepEqual(
        knownToServer.forgottenSince(this.knownToServer),
        [],
        'the backup lost a change',
      );
    }
    [this.known, this.knownToServer] = [known, knownToServer];

    for (const id of known.deleted)
      assert(this.deletedByUser.has(id), `${id} was deleted, and not by the user`);
    for (const id of this.recordings)
      assert(this.deletedByUser.has(id) || this.hasVideo(id), `the last copy of ${id} went`);
    if (!this.rolledBack) this.checkUploaded();
  }

  async recordRollback() {
    this.rolledBack = true;
    this.restoredRecentEtag = this.getRecentEtag();
    await this.acceptLosses();
  }

  /** After damage or a rollback, the promises cover whatever some phone or the server still has. */
  async acceptLosses() {
    [this.known, this.knownToServer] = await this.facts();
    if (this.rolledBack)
      for (const id of this.recordings) if (!this.hasVideo(id)) this.recordings.delete(id);
  }

  /** Ends the faults, lets a day pass, and checks what must hold once the phones have synced. */
  async finish() {
    this.wire.mend();
    for (let turn = 0; turn < 4; turn++) {
      for (const phone of this.phones) {
        if (turn === 2) phone.ports.clock.wall += 1000 * 24 * 3600_000;
        phone.ports.network.set('none');
        phone.ports.network.set('wifi');
        await phone.settle();
      }
    }
    await this.check();
    this.checkUploaded();

    const { replica } = this.phones[0].diary;
    assert.deepEqual(
      this.knownToServer.forgottenSince(this.known),
      [],
      'the backup lacks a change',
    );
    assert.deepEqual(
      new Facts([replica.snapshot()]).forgottenSince(this.known),
      [],
      'a phone lacks a change',
    );
    for (const { diary } of this.phones)
      assert.deepEqual(diary.replica.snapshot(), replica.snapshot(), 'the phones differ');
    for (const clip of this.phones[0].diary.entries.filter(isClip)) {
      assert.equal(
        clip.remote === 'stored',
        this.hasVideo(clip.id),
        `${clip.id} is not uploaded, or its loss is not named`,
      );
    }

    const traces = [
      JSON.stringify(await this.serverSnapshots()),
      ...this.account.server.files.keys(),
      ...this.phones.flatMap((phone) => [
        phone.store.everything(),
        ...phone.ports.files.disk.keys(),
      ]),
    ].join();
    for (const id of this.known.deleted) {
      for (const trace of [wordsOf(id), `${id}.mp4`, `${id}.jpg`])
        assert(!traces.includes(trace), `${trace} was left behind`);
    }
    for (const { session } of this.phones) session.dispose();
  }

  private checkUploaded() {
    const { server, userId } = this.account;
    for (const { id } of this.phones
      .flatMap(({ diary }) => diary.entries)
      .filter(({ remote }) => remote === 'stored')) {
      if (this.deletedByUser.has(id)) continue;
      const parts = [
        server.files.has(videoPath(userId, id)),
        server.files.has(thumbnailPath(userId, id)),
        this.knownToServer.stamps.has(id),
      ];
      assert.deepEqual(
        parts,
        [true, true, true],
        `${id} is "uploaded" without its video, thumbnail and record`,
      );
    }
  }

  private getRecentEtag() {
    const { server, userId } = this.account;
    return server.files.get(recentMetaPath(userId))?.etag;
  }

  private hasVideo(id: string) {
    const { server, userId } = this.account;
    return (
      server.files.has(videoPath(userId, id)) ||
      this.phones.some(({ session }) => session.clipFiles.hasVideo({ id }))
    );
  }

  private async facts() {
    const onServer = await this.serverSnapshots();
    return [
      new Facts([...onServer, ...this.phones.map(({ diary }) => diary.replica.snapshot())]),
      new Facts(onServer),
    ];
  }

  private async serverSnapshots() {
    const { server, decrypted, userId } = this.account;
    const snapshots: Snapshot[] = [];
    for (const path of [metaPath(userId), recentMetaPath(userId)]) {
      const etag = server.files.get(path)?.etag;
      if (etag === undefined) continue;
      if (!this.decoded.has(etag)) {
        const { bytes } = (await decrypted.read(path, null)) as { bytes: Uint8Array };
        const file = JSON.parse(new TextDecoder().decode(bytes));
        delete file.format;
        this.decoded.set(etag, file);
      }
      snapshots.push(this.decoded.get(etag)!);
    }
    return snapshots;
  }
}
