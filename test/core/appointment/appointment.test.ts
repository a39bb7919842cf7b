import { beforeEach, describe, expect, test } from 'vitest';
import { runningTime, withEndAt } from '../../../app/src/core/appointment/bounds';
import { momentOn } from '../../../app/src/core/diary/days';
import type { NewEntry } from '../../../app/src/core/diary/Diary';
import { TestPhone } from '../../support/TestPhone';

let phone: TestPhone;
beforeEach(async () => void (phone = await TestPhone.open()));

const titles = ({ session }: TestPhone) =>
  session.appointment.playlist.map(({ clip }) => clip.title);
const points = ({ session }: TestPhone) => session.appointment.points.map(({ text }) => text);

async function mark(title: string) {
  const clip = await phone.saveClip({ title, durationSec: 60 });
  phone.session.appointment.addClip(clip);
  return clip;
}

describe('the list', () => {
  test('is reordered, and its running time counts only what will play', async () => {
    const { appointment } = phone.session;
    const [a, b, c, d] = [await mark('a'), await mark('b'), await mark('c'), await mark('d')];
    appointment.moveClip(c, -1);
    appointment.moveClip(a, 1);
    appointment.moveClip(c, -1);
    expect(titles(phone)).toEqual(['c', 'a', 'b', 'd']);

    appointment.trimClip(a, { startSec: 10, endSec: 25 });
    phone.diary.edit(b.id, { private: true });
    phone.diary.delete([d.id]);
    expect(titles(phone)).toEqual(['c', 'a']);
    expect(runningTime(appointment.playlist)).toBe(75);
  });

  test('an extract stays inside its clip and at least a second long', async () => {
    const extract = { clip: await mark('a'), bounds: { startSec: 10, endSec: 20 } };
    expect(withEndAt(extract, 'startSec', 45)).toEqual({ startSec: 19, endSec: 20 });
    expect(withEndAt(extract, 'startSec', -1)).toEqual({ startSec: 0, endSec: 20 });
    expect(withEndAt(extract, 'endSec', 3)).toEqual({ startSec: 10, endSec: 11 });
    expect(withEndAt(extract, 'endSec', 99)).toEqual({ startSec: 10, endSec: 60 });
  });

  test('keeps what two phones added apart, and a clip that both added plays once, trimmed', async () => {
    const clip = await phone.saveClip({ title: 'a' });
    await phone.settle();
    const other = await TestPhone.open(phone.account);
    await other.settle();
    const sync = async () => {
      for (const each of [phone, other, phone]) await each.backup.syncNow();
    };

    const bounds = { startSec: 2, endSec: 4 };
    phone.session.appointment.addClip(clip);
    phone.session.appointment.addPoint('sleep');
    other.session.appointment.addClip(clip);
    other.session.appointment.trimClip(clip, bounds);
    other.session.appointment.addPoint('work');
    await sync();
    for (const { session } of [phone, other])
      expect(session.appointment.extracts).toMatchObject([{ bounds }]);
    expect(points(phone)).toEqual(points(other));
    expect(points(phone).sort()).toEqual(['sleep', 'work']);

    phone.session.appointment.removeClip(clip);
    await sync();
    expect(titles(other)).toEqual([]);
  });

  test('points are edited, moved and removed', () => {
    const { appointment } = phone.session;
    for (const text of ['one', ' ', 'two', 'two', 'three']) appointment.addPoint(text);
    const [one, two, three] = appointment.points;
    appointment.movePoint(three!.id, -1);
    appointment.editPoint(two!.id, ' second\nthing ');
    appointment.editPoint(one!.id, '');
    expect(points(phone)).toEqual(['three', 'second thing']);
  });

  test('finishing records the date and the note, and clears the list but not the diary', async () => {
    const { appointment } = phone.session;
    await mark('a');
    appointment.addPoint('the dose');
    appointment.choose({ showsTags: true });
    appointment.finish('Back in a month');

    expect(appointment.past).toMatchObject([{ day: '2027-01-07', agreed: 'Back in a month' }]);
    expect([titles(phone), points(phone), appointment.choices.showsTags]).toEqual([[], [], false]);
    expect(phone.store.everything()).not.toContain('the dose');
    expect(phone.diary.entries).toHaveLength(1);
  });
});

describe('the summary', () => {
  const on = (day: string, fields?: Partial<NewEntry>) =>
    phone.checkIn({ ...momentOn(day, null, phone.ports.clock), ...fields });

  test('covers 30 days, then the days since the last appointment, or a chosen range', () => {
    const { appointment } = phone.session;
    for (const day of ['2026-11-01', '2027-01-02', '2027-01-02']) on(day);
    expect(appointment.summary).toMatchObject({ days: 30, daysRecorded: 1 });

    appointment.finish('');
    phone.ports.clock.wall = Date.parse('2027-01-20T12:00:00Z');
    on('2027-01-10');
    expect(appointment.summary).toMatchObject({
      span: { from: '2027-01-07', to: '2027-01-20' },
      days: 14,
      daysRecorded: 1,
    });

    appointment.choose({ range: { from: null, to: null } });
    expect(appointment.summary).toMatchObject({ span: { from: '2026-11-01' }, daysRecorded: 3 });
    const range = { from: '2026-12-01', to: '2026-12-31' };
    appointment.choose({ range });
    expect(appointment.summary).toMatchObject({ span: range, daysRecorded: 0 });
  });

  test('has tags only once they are switched on, and never anything of a private entry', () => {
    const { appointment } = phone.session;
    on('2027-01-05', { mood: 4, tagNames: ['walk'] });
    expect(appointment.summary.tags).toEqual([]);
    appointment.choose({ showsTags: true });
    const before = appointment.summary;
    expect(before.tags).toMatchObject([[{ name: 'walk' }, 1]]);

    for (const day of ['2027-01-05', '2027-01-08'])
      on(day, { mood: 1, private: true, tagNames: ['walk', 'secret'] });
    expect(appointment.summary).toEqual(before);
  });
});
