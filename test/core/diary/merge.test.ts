import fc from 'fast-check';
import { expect, test } from 'vitest';
import { edited, merged } from '../../../app/src/core/diary/merge';

const original = { id: 'a', title: 'first', mood: 3, tagIds: ['x'] };

const change = fc.record(
  {
    title: fc.constantFrom('first', 'b', 'c'),
    mood: fc.integer({ min: 1, max: 5 }),
    tagIds: fc.subarray(['x', 'y', 'z']),
    fromLater: fc.nat(2),
  },
  { requiredKeys: [], noNullPrototype: true },
);
const version = fc
  .array(fc.tuple(change, fc.nat(4)), { maxLength: 4 })
  .map((edits) => edits.reduce((record, [changes, now]) => edited(record, changes, now), original));

test('the order and repetition of merges make no difference', () => {
  fc.assert(
    fc.property(version, version, version, (a, b, c) => {
      expect(merged(a, b)).toEqual(merged(b, a));
      expect(merged(merged(a, b), c)).toEqual(merged(a, merged(b, c)));
      expect(merged(merged(a, b), b)).toEqual(merged(a, b));
      expect(merged(a, original)).toBe(a);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test('edits to different fields and different tags all survive', () => {
  const here = edited(original, { title: 'here', tagIds: ['y'] }, 10);
  const there = edited(original, { mood: 5, tagIds: ['x', 'z'] }, 20);
  expect(merged(here, there)).toMatchObject({ title: 'here', mood: 5, tagIds: ['y', 'z'] });
});

test('an edit beats what it replaced, even on a clock that is behind', () => {
  const fromFastClock = edited(original, { title: 'zzz' }, 9_000_000);
  expect(merged(fromFastClock, edited(fromFastClock, { title: 'aaa' }, 5)).title).toBe('aaa');
});
