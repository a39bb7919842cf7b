import { EventEmitter } from 'node:events';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { watchInterruptions, watchLoading } from '../../../app/src/phone/video/watchPlayer';

type VideoPlayer = Parameters<typeof watchLoading>[0];

/** Sends events in the orders that expo-video's Swift and Kotlin do. */
class NativePlayer {
  status: VideoPlayer['status'] = 'loading';
  duration = 0;
  playing = false;
  readonly handle = this as unknown as VideoPlayer;
  private readonly events = new EventEmitter();

  addListener(event: string, listener: () => void) {
    this.events.on(event, listener);
    return { remove: () => this.events.off(event, listener) };
  }

  send(event: string, change: Partial<Pick<NativePlayer, 'status' | 'duration' | 'playing'>>) {
    Object.assign(this, change);
    this.events.emit(event, change);
  }
}

let player: NativePlayer;
beforeEach(() => void (player = new NativePlayer()));

describe('loading', () => {
  function watch() {
    const seen: unknown[] = [];
    watchLoading(
      player.handle,
      (durationSec) => seen.push(durationSec),
      () => seen.push('error'),
    );
    return seen;
  }

  test('waits for the duration, which is 0 even when the player first says it is ready', () => {
    const seen = watch();
    player.send('statusChange', { status: 'readyToPlay' });
    expect(seen).toEqual([]);
    player.send('sourceLoad', { duration: 12.4 });
    expect(seen).toEqual([12.4]);
  });

  test.each([0, NaN, -9.2e15])('takes a duration of %d for unknown', (duration) => {
    const seen = watch();
    player.send('sourceLoad', { duration });
    expect(seen).toEqual([null]);
  });

  test('reports once a video that had already loaded, and a failure after that', () => {
    player.duration = 3;
    const seen = watch();
    player.send('sourceLoad', { duration: 3 });
    player.send('statusChange', { status: 'error' });
    expect(seen).toEqual([3, 'error']);
  });

  test.each(['loading', 'error'] as const)('reports a bad file once, from %s', (status) => {
    player.status = status;
    const seen = watch();
    player.send('statusChange', { status: 'error' });
    player.send('sourceLoad', { duration: NaN });
    expect(seen).toEqual(['error']);
  });
});

describe('interruptions', () => {
  const onInterrupted = vi.fn();
  let unwatch: () => void;

  beforeEach(() => {
    vi.useFakeTimers();
    onInterrupted.mockClear();
    Object.assign(player, { status: 'readyToPlay', playing: true });
    unwatch = watchInterruptions(player.handle, onInterrupted);
    player.send('playingChange', { playing: false });
  });
  afterEach(() => void vi.useRealTimers());

  test.each([
    ['a call', 1, () => {}],
    ['a seek', 0, () => player.send('playingChange', { playing: true })],
    ['a slow network', 0, () => player.send('statusChange', { status: 'loading' })],
    ['the end, or a pause', 0, () => unwatch()],
  ])('stopping for %s counts as %i', (_, count, next) => {
    next();
    vi.runAllTimers();
    expect(onInterrupted).toHaveBeenCalledTimes(count);
  });
});
