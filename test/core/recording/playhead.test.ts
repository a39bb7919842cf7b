import { expect, test, vi } from 'vitest';
import { Playhead } from '../../../app/src/screens/player/Playhead';

function playingExtract() {
  const [seekTo, onFinished] = [vi.fn(), vi.fn()];
  const playhead = new Playhead(60, { startSec: 10, endSec: 20 }, onFinished);
  playhead.attach({ seekTo });
  playhead.noteLoaded(null);
  playhead.play();
  return { playhead, seekTo, onFinished };
}

test('nothing outside an extract can be reached', () => {
  const { playhead, seekTo } = playingExtract();
  playhead.seekTo(50);
  playhead.seekTo(0);
  expect(seekTo.mock.calls.flat()).toEqual([10, 20, 10]);
});

test('an extract stops at its end, and replays though the phone still reports the old time', () => {
  const { playhead, onFinished } = playingExtract();
  for (let sec = 10; playhead.playing; sec += 0.1) {
    expect(sec).toBeLessThanOrEqual(20);
    playhead.noteTime(sec);
  }
  playhead.play();
  playhead.noteTime(20);
  expect([playhead.playing, playhead.positionSec]).toEqual([true, 10]);
  expect(onFinished).toHaveBeenCalledOnce();
});
