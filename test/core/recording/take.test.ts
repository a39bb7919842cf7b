import { beforeEach, describe, expect, test, vi } from 'vitest';
import { exerciseById } from '../../../app/src/core/exercises/catalogue';
import { promptsFor } from '../../../app/src/core/recording/promptsFor';
import { Readiness } from '../../../app/src/core/recording/Readiness';
import { TestPhone } from '../../support/TestPhone';
import { draftVideos, startTake } from './startTake';

let phone: TestPhone;
beforeEach(async () => void (phone = await TestPhone.open()));

describe('before a take', () => {
  test.each([
    ['denied', 'granted', 'camera'],
    ['granted', 'denied', 'microphone'],
    ['denied', 'denied', 'camera and microphone'],
  ] as const)(
    'camera %s and microphone %s is explained, and read again later',
    async (camera, microphone, state) => {
      const readiness = new Readiness(phone.ports);
      const request = vi.spyOn(phone.ports.camera, 'requestPermissions');
      phone.ports.camera.granted = { camera, microphone };
      await Promise.all([readiness.check({ ask: true }), readiness.check({ ask: false })]);
      expect(readiness.state).toBe(state);
      expect(request).toHaveBeenCalledOnce();

      phone.ports.camera.granted = { camera: 'granted', microphone: 'granted' };
      expect(await readiness.check({ ask: false })).toBe(true);
    },
  );

  test.each([
    [199_999_999, 'idle'],
    [200_000_000, 'recording'],
    [null, 'recording'],
  ])('with %s bytes free the camera is %s', async (free, stage) => {
    phone.ports.files.free = free;
    expect((await startTake(phone)).take.stage).toBe(stage);
  });

  test('the camera does not start unless its draft could be stored', async () => {
    phone.store.refusesWrites = true;
    expect((await startTake(phone)).camera.calls).toBe(0);
    expect(phone.session.notices.latest?.tone).toBe('problem');
  });

  test('the overlay has every prompt of an exercise, or the one that was chosen', () => {
    const { id: exerciseId, prompts } = exerciseById('diet-01')!;
    expect(promptsFor({ exerciseId })?.prompts).toEqual(prompts);
    expect(promptsFor({ exerciseId, promptIndex: 0 })?.prompts).toEqual([prompts[0]]);
    expect(promptsFor({})).toBeNull();
  });
});

describe('the end of a take', () => {
  test('two taps make one take, which keeps the screen awake and leaves the cache at once', async () => {
    const { start, camera, stopAfter, video } = await startTake(phone);
    await start();
    expect([camera.calls, phone.ports.display.holds]).toEqual([1, 1]);
    await stopAfter(10_000);
    expect(phone.ports.display.holds).toBe(0);
    expect(await phone.ports.camera.leftovers()).toEqual([]);
    expect(draftVideos(phone)).toEqual([video]);
  });

  test('it stops itself at 300 s', async () => {
    const { take, reviewed } = await startTake(phone);
    await phone.ports.clock.advance(299_000);
    expect([take.stage, take.elapsedSec]).toEqual(['recording', 299]);
    await phone.ports.clock.advance(1000);
    expect(reviewed).toHaveLength(1);
  });

  test.each(['inactive', 'background', 'camera'] as const)(
    '%s ends it in Review',
    async (cause) => {
      const { camera, reviewed } = await startTake(phone);
      if (cause === 'camera') camera.handOver();
      else phone.ports.presence.set(cause);
      await phone.ports.clock.advance(0);
      expect(reviewed).toHaveLength(1);
    },
  );

  test.each(['rejects', 'gives nothing', 'never settles'] as const)(
    'a camera that %s loses nothing',
    async (onStop) => {
      const { stopAfter, video } = await startTake(phone, { onStop });
      expect(await stopAfter(5000)).toBeDefined();
      expect(draftVideos(phone)).toEqual([video]);
    },
  );

  test('the camera is not given up on while the app is away', async () => {
    const { take, camera, reviewed } = await startTake(phone, { onStop: 'never settles' });
    phone.ports.presence.set('background');
    await phone.ports.clock.advance(600_000);
    phone.ports.presence.set('active');
    await phone.ports.clock.advance(1000);
    expect(take.stage).toBe('stopping');
    camera.handOver();
    await phone.settle();
    expect(reviewed).toHaveLength(1);
  });

  test('a file that comes after the camera was given up on becomes a draft', async () => {
    const { camera, stopAfter, video } = await startTake(phone, {
      onStop: 'never settles',
      writesFile: false,
    });
    expect(await stopAfter(5000)).toBeUndefined();
    expect(phone.session.notices.latest?.tone).toBe('problem');
    camera.write();
    camera.handOver();
    await phone.settle();
    expect(draftVideos(phone)).toEqual([video]);
  });
});

describe('length', () => {
  test.each([
    [0.99, 2000],
    [null, 400],
  ])('a file of %s s from a take of %i ms is discarded with a toast', async (duration, ms) => {
    phone.ports.videoTools.duration = duration;
    expect(await (await startTake(phone)).stopAfter(ms)).toBeUndefined();
    expect(phone.session.notices.latest?.text).toMatch(/shorter than 1 second/);
    expect(phone.ports.files.disk.size).toBe(0);
  });

  test.each([
    [1, 1],
    [9.5, 10],
    [300.7, 300],
    [null, 42],
    [0, 42],
    [0.4, 1],
  ])('a file that reads as %s s, from a take of 42 s, is saved as %i', async (duration, saved) => {
    phone.ports.videoTools.duration = duration;
    const id = await (await startTake(phone)).stopAfter(42_000);
    phone.session.drafts.edit(id, { mood: 3 });
    await phone.session.drafts.save(id);
    expect(phone.diary.clip(id)?.durationSec).toBe(saved);
  });
});
