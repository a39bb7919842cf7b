import { expect, test } from 'vitest';
import { createTimeZoneAwareClock } from '../../../app/src/phone/timeZoneAwareClock';
import { testPorts } from '../../support/testPorts';

test.each([
  ['Pacific/Auckland', '2027-01-31T11:00:30Z', 780],
  ['Pacific/Auckland', '2027-07-01T00:00:00Z', 720],
  ['America/St_Johns', '2027-01-01T01:00:00Z', -210],
])('after the time zone changes to %s, the offset at %s is %i', (newZone, time, expectedOffset) => {
  const { presence } = testPorts();
  let timeZone = 'Europe/London';
  const clock = createTimeZoneAwareClock(() => timeZone, presence);
  timeZone = newZone;
  presence.set('active');
  expect(clock.utcOffsetMin(Date.parse(time))).toBe(expectedOffset);
});
