import { expect, test, vi } from 'vitest';
import {
  upcomingReminders,
  type ReminderSettings,
} from '../../../app/src/core/care/upcomingReminders';
import { TestClock } from '../../support/TestClock';
import { TestPhone } from '../../support/TestPhone';

// The test clock starts on Thursday 7 January 2027, at 08:15.

const utc = ({ at }: { at: number }) => new Date(at).toISOString().slice(5, 16);

async function next(phone: TestPhone, count = 1) {
  await phone.settle();
  return phone.ports.notifications.scheduled.slice(0, count).map(utc);
}

async function reminding(settings: Partial<ReminderSettings> = {}) {
  const phone = await TestPhone.open();
  phone.session.reminder.change({ on: true, ...settings });
  await phone.settle();
  return phone;
}

function reopen({ ports }: TestPhone) {
  ports.presence.set('background');
  ports.presence.set('active');
}

test('it is off until the user turns it on, and turning it off clears it', async () => {
  const phone = await TestPhone.open();
  expect(await next(phone)).toEqual([]);
  phone.session.reminder.change({ on: true });
  expect(await next(phone)).toEqual(['01-07T20:00']);
  phone.session.reminder.change({ on: false });
  expect(await next(phone)).toEqual([]);
});

test('it comes on the chosen days, and not at a time that has passed', async () => {
  const phone = await reminding({ minuteOfDay: 8 * 60, weekdays: [0, 3] });
  expect(await next(phone, 3)).toEqual(['01-11T08:00', '01-14T08:00', '01-18T08:00']);
});

test('it reveals nothing, and fits what iOS keeps', async () => {
  const { scheduled } = (await reminding()).ports.notifications;
  expect(scheduled).toHaveLength(63);
  for (const { text } of scheduled)
    expect(text).not.toMatch(/diary|mood|feel|health|record|video|entry/i);
});

test('it keeps to the clock on the wall when summer time starts', () => {
  const change = Date.parse('2027-03-28T01:00Z');
  const clock = Object.assign(new TestClock(), {
    wall: Date.parse('2027-03-27T12:00Z'),
    utcOffsetMin: (at: number) => (at < change ? 0 : 60),
  });
  const upcoming = upcomingReminders(
    { on: true, minuteOfDay: 20 * 60, weekdays: [5, 6] },
    [],
    clock,
  );
  expect(upcoming.slice(0, 2).map(utc)).toEqual(['03-27T20:00', '03-28T19:00']);
});

test('it follows the phone into another zone', async () => {
  const phone = await reminding();
  phone.ports.clock.offsetMin = -5 * 60;
  reopen(phone);
  expect(await next(phone)).toEqual(['01-08T01:00']);
});

test('a day with an entry is skipped, whichever phone made it, until that entry is deleted', async () => {
  const phone = await reminding();
  phone.checkIn({ day: '2027-01-06' });
  expect(await next(phone)).toEqual(['01-07T20:00']);

  const other = await TestPhone.open(phone.account);
  const { id } = other.checkIn();
  await other.settle();
  await phone.backup.syncNow();
  expect(await next(phone)).toEqual(['01-08T20:00']);

  phone.diary.delete([id]);
  expect(await next(phone)).toEqual(['01-07T20:00']);
});

test('signing out clears it, even in the middle of a change', async () => {
  const phone = await reminding();
  phone.session.reminder.change({ minuteOfDay: 600 });
  phone.session.dispose();
  expect(await next(phone)).toEqual([]);
});

test('a restored phone neither prompts nor claims to remind until it has permission', async () => {
  const phone = new TestPhone((await reminding()).account);
  const { notifications } = phone.ports;
  const prompt = vi.spyOn(notifications, 'requestPermission');
  notifications.allowed = false;
  await phone.relaunch();
  expect(await next(phone)).toEqual([]);
  expect(phone.session.reminder.state).toBe('not-permitted');

  notifications.allowed = true;
  reopen(phone);
  expect(await next(phone)).toEqual(['01-07T20:00']);
  expect(phone.session.reminder.state).toBe('scheduled');
  expect(prompt).not.toHaveBeenCalled();
});

test('a phone that fails to schedule says so, and can try again', async () => {
  const phone = await TestPhone.open();
  const { reminder } = phone.session;
  vi.spyOn(phone.ports.notifications, 'schedule').mockRejectedValueOnce(
    new Error('No alarms left'),
  );
  reminder.change({ on: true });
  await phone.settle();
  expect(reminder.state).toBe('failed');
  await reminder.askPermission();
  expect(reminder.state).toBe('scheduled');
});
