import { beforeEach, describe, expect, test, vi } from 'vitest';
import type { Subject } from '../../../app/src/core/recording/Draft';
import { TestAccount, TestPhone } from '../../support/TestPhone';
import { draftVideos, startTake } from './startTake';

let phone: TestPhone;
beforeEach(async () => void (phone = await TestPhone.open()));

const drafts = () => phone.session.drafts;

async function review(subject?: Subject) {
  const { stopAfter, video } = await startTake(phone, { subject });
  const id = await stopAfter(10_000);
  drafts().edit(id, { mood: 4, title: 'First thought' });
  return { id, video };
}

describe('saving', () => {
  test('twice gives one clip, on the day it began, with what was left in the tag box', async () => {
    phone.ports.clock.wall = Date.parse('2027-01-07T23:59:55Z');
    const { id, video } = await review();
    drafts().edit(id, { tagText: ' sleep ' });
    await Promise.all([drafts().save(id), drafts().save(id)]);

    expect(phone.diary.entries).toMatchObject([
      { id, day: '2027-01-07', mood: 4, container: 'mov' },
    ]);
    const clip = phone.diary.clip(id)!;
    expect(phone.diary.tags.of(clip)).toMatchObject([{ name: 'sleep' }]);
    expect(phone.ports.files.bytesAt(phone.session.clipFiles.videoUri(clip)!)).toEqual(video);
    expect(drafts().all).toEqual([]);
  });

  test('needs a mood', async () => {
    await drafts().save(await (await startTake(phone)).stopAfter(10_000));
    expect([phone.diary.entries.length, drafts().all.length]).toEqual([0, 1]);
  });

  test('does not need a thumbnail', async () => {
    phone.ports.videoTools.thumbnail = () => Promise.reject(new Error('No picture'));
    const draft = await review();
    await drafts().save(draft.id);
    await phone.settle();
    expect(phone.uploadState(draft)).toBe('uploaded');
  });

  test.each([undefined, 0])('keeps the exercise, and prompt %s', async (promptIndex) => {
    const { id } = await review({ exerciseId: 'diet-01', promptIndex });
    await drafts().save(id);
    expect(phone.diary.clip(id)).toMatchObject({
      exerciseId: 'diet-01',
      promptIndex: promptIndex ?? null,
    });
  });

  test('is what makes a recording the message for Help now', async () => {
    const { id } = await review({ asMessage: true });
    expect(phone.diary.preferences.messageClipId).toBeNull();
    await drafts().save(id);
    expect(phone.diary.preferences.messageClipId).toBe(id);
  });
});

test.each(['discarded', 'saved and deleted'])(
  'a draft that is %s leaves no words in the store',
  async (ending) => {
    const { id } = await review();
    drafts().edit(id, { title: 'Second thought' });
    if (ending === 'discarded') await drafts().discard(id);
    else
      await drafts()
        .save(id)
        .then(() => phone.diary.delete([id]));
    expect(phone.store.everything()).not.toContain('thought');
    await phone.relaunch();
    expect(drafts().all).toEqual([]);
  },
);

describe('the last copy of a recording outlives', () => {
  test('a kill on Review, with what was typed', async () => {
    const { id, video } = await review();
    await phone.relaunch();
    expect(drafts().get(id)?.form).toMatchObject({ mood: 4, title: 'First thought' });
    expect(draftVideos(phone)).toEqual([video]);
  });

  test('a kill in mid-take, and is never offered to another account, whatever the clock says', async () => {
    const mine = await startTake(phone, { subject: { exerciseId: 'diet-01' } });
    phone.session.dispose();

    phone.ports.clock.wall -= 60_000;
    const other = await Object.assign(new TestPhone(new TestAccount()), {
      ports: phone.ports,
    }).relaunch();
    await (await startTake(other, { onStop: 'rejects', writesFile: false })).stopAfter(120_000);
    expect(draftVideos(await other.relaunch())).toEqual([]);
    const theirs = await startTake(other);
    other.session.dispose();

    expect(draftVideos(await phone.relaunch())).toEqual([mine.video]);
    expect(drafts().all[0]?.subject).toEqual({ exerciseId: 'diet-01' });
    expect(draftVideos(await other.relaunch())).toEqual([theirs.video]);
  });

  test.each(['Save', 'a relaunch'])('a failed move, which %s tries again', async (retry) => {
    const { stopAfter, video } = await startTake(phone);
    const full = vi.spyOn(phone.ports.files, 'put').mockImplementation(() => {
      throw new Error('No space left on device');
    });
    const id = await stopAfter(10_000);
    drafts().edit(id, { mood: 3 });
    await expect(drafts().save(id)).rejects.toThrow();
    expect(draftVideos(phone)).toEqual([video]);

    full.mockRestore();
    await (retry === 'Save' ? drafts().save(id) : phone.relaunch());
    expect(phone.session.clipFiles.videos).toEqual([{ id, container: 'mov' }]);
  });

  test('a store that refuses writes from the end of the take', async () => {
    const { stopAfter, video } = await startTake(phone);
    phone.store.refusesWrites = true;
    const id = await stopAfter(10_000);
    expect(drafts().edit(id, { mood: 3, title: 'Held' })).toBe(false);
    await expect(drafts().save(id)).rejects.toThrow();
    expect(drafts().get(id)?.form.title).toBe('Held');

    phone.store.refusesWrites = false;
    expect(draftVideos(await phone.relaunch())).toEqual([video]);
  });

  test('a garbled draft', async () => {
    const { id, video } = await review();
    phone.store.values.set(`draft/${id}`, '1 {"id":');
    expect(draftVideos(await phone.relaunch())).toEqual([video]);
    drafts().edit(id, { mood: 3 });
    await drafts().save(id);
    expect(phone.diary.clip(id)).toMatchObject({ durationSec: 10, container: 'mov' });
  });

  test('the loss of its record, and stops being a draft when sync restores that', async () => {
    const { id } = await phone.saveClip({ title: 'Backed up' });
    await phone.settle();
    phone.store.values.delete('v1/entries/2027-01');
    phone.ports.network.set('none');
    await phone.relaunch();
    expect(drafts().all).toMatchObject([{ id }]);

    phone.ports.network.set('wifi');
    await phone.settle();
    expect(drafts().all).toEqual([]);
    await drafts().discard(id);
    expect(phone.diary.clip(id)?.title).toBe('Backed up');
    expect(phone.session.clipFiles.hasVideo({ id })).toBe(true);
  });
});

test('the original record overrides a recovered draft that was saved offline', async () => {
  const originalFields = { mood: 1, title: 'Bad night', exerciseId: 'diet-01' } as const;
  const { id, createdAt } = await phone.saveClip(originalFields);
  await phone.settle();
  phone.ports.network.set('none');
  phone.store.remove('v1/entries/2027-01');
  await phone.relaunch();
  drafts().edit(id, { mood: 4, title: 'What is this?' });
  await drafts().save(id);

  phone.ports.network.set('wifi');
  await phone.settle();
  expect(phone.diary.entries).toMatchObject([{ ...originalFields, createdAt }]);
});

describe('a recording that could not be moved out of the camera cache', () => {
  let draftId: string;

  beforeEach(async () => {
    phone.session.clipFiles.adoptVideo = () => Promise.reject(new Error('No space'));
    draftId = (await review()).id;
    expect(phone.ports.files.disk.size).toBe(1);
  });

  test('is deleted when its draft is discarded', async () => {
    await drafts().discard(draftId);
    expect(phone.ports.files.disk.size).toBe(0);
  });

  test('is deleted when the diary is erased', async () => {
    await phone.session.erase();
    expect(phone.ports.files.disk.size).toBe(0);
  });
});
