import { expect, test } from 'vitest';
import { travellingClock } from '../../../app/src/phone/travellingClock';
import { testPorts } from '../../support/testPorts';

test.each([
  ['Pacific/Auckland', '2027-01-31T11:00:30Z', 780],
  ['Pacific/Auckland', '2027-07-01T00:00:00Z', 720],
  ['America/St_Johns', '2027-01-01T01:00:00Z', -210],
])('after flying to %s, the offset at %s is %i without a restart', (destination, at, offset) => {
  const { presence } = testPorts();
  let zone = 'Europe/London';
  const clock = travellingClock(() => zone, presence);
  zone = destination;
  presence.set('active');
  expect(clock.utcOffsetMin(Date.parse(at))).toBe(offset);
});
