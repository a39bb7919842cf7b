import { videoPath } from '@diary/protocol';
import { beforeEach, expect, test } from 'vitest';
import { Preparation } from '../../../app/src/core/appointment/Preparation';
import type { Clip } from '../../../app/src/core/diary/records';
import { TestPhone } from '../../support/TestPhone';

let phone: TestPhone;
let a: Clip, b: Clip, secret: Clip;
beforeEach(async () => {
  phone = await TestPhone.open();
  a = await phone.saveClip({ title: 'a' });
  b = await phone.saveClip({ title: 'b' });
  secret = await phone.saveClip({ title: 'secret', private: true });
});

const slides = () =>
  phone.session.presentation.slides.map((slide) =>
    typeof slide === 'string' ? slide : slide.clip.title,
  );

function present(clips: Clip[], opensOnSummary = false) {
  const extracts = clips.map((clip) => ({ clip, bounds: null }));
  phone.session.presentation.start(extracts, opensOnSummary, { name: 'Diary' });
  return slides();
}

async function moveToNewPhone() {
  await phone.settle();
  phone = await TestPhone.open(phone.account);
  await phone.settle();
  return new Preparation(phone.session);
}

test('a private clip is shown only by itself', () => {
  expect(present([secret])).toEqual(['secret']);
  expect(present([b, secret, a])).toEqual(['b', 'a', 'end']);
  expect(present([secret], true)).toEqual(['summary', 'end']);
});

test('a clip that is deleted or made private meanwhile drops out', () => {
  present([a, b]);
  phone.diary.edit(a.id, { private: true });
  phone.diary.delete([b.id]);
  expect(slides()).toEqual(['end']);
});

test('a relaunch returns to it until it has been left', async () => {
  present([a, b]);
  await phone.relaunch();
  expect(slides()).toEqual(['a', 'b', 'end']);
  phone.session.presentation.stop();
  await phone.relaunch();
  expect(phone.session.presentation.active).toBe(false);
});

test('remote clips are downloaded first, and one that cannot be is left out', async () => {
  const preparation = await moveToNewPhone();
  phone.ports.network.set('none');
  expect([await preparation.run([a, b]), preparation.problem]).toEqual([false, 'network']);

  phone.ports.network.set('wifi');
  await phone.account.server.delete(videoPath(phone.account.userId, a.id));
  expect([await preparation.run([a, b]), preparation.problem]).toEqual([false, 'not-found']);
  expect(present([a, b], true)).toEqual(['summary', 'b', 'end']);
});

test('a download that was cancelled does not go on to present', async () => {
  const preparation = await moveToNewPhone();
  const ready = preparation.run([a, b]);
  expect(preparation.fraction).toBe(0);
  preparation.cancel();
  expect(await ready).toBe(false);
  expect(preparation.missing([a, b])).toEqual([b]);
});
