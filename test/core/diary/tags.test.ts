import { expect, test } from 'vitest';
import { blankForm, fieldsOf, withTag } from '../../../app/src/core/diary/form';
import { fold } from '../../../app/src/core/diary/text';
import { TestPhone } from '../../support/TestPhone';

const names = (tags: { name: string }[]) => tags.map(({ name }) => name);

test.each([
  ['  Sleep ', 'sleep'],
  ['Straße', 'STRASSE'],
  ['ΟΔΟΣ', 'οδοσ'],
  ['ｗｏｒｋ', 'work'],
  ['cafe\u0301', 'café'],
  ['❤\uFE0F', '❤'],
  ['long\u200B \u00A0walk', 'long walk'],
])('%j and %j are the same tag', (a, b) => expect(fold(a)).toBe(fold(b)));

test('the first spelling is shown, accents count, and no name is special', async () => {
  const phone = await TestPhone.open();
  phone.checkIn({ tagNames: [' Sleep ', 'año', 'constructor', '__proto__', '  '] });
  const second = phone.checkIn({ tagNames: ['sleep', 'SLEEP', 'ano'] });
  expect(names(phone.diary.tags.all)).toEqual(['__proto__', 'ano', 'año', 'constructor', 'Sleep']);
  expect(names(phone.diary.tags.of(second))).toEqual(['ano', 'Sleep']);
});

test('text left in the tag box becomes a tag, and the limit binds only what is typed', () => {
  expect(fieldsOf({ ...blankForm, mood: 4, tagText: ' sleep ' })?.tagNames).toEqual(['sleep']);
  expect(fieldsOf(blankForm)).toBeNull();
  const twelve = [...'abcdefghijkl'];
  expect(withTag(twelve, 'm')).toEqual(twelve);
  expect(withTag(twelve.slice(0, 9), 'm')).toHaveLength(10);
});

test('an unused tag leaves the suggestions at once, and stays until it is deleted', async () => {
  const phone = await TestPhone.open();
  const { tags } = phone.diary;
  phone.checkIn({ tagNames: ['work'] });
  const { id } = phone.checkIn({ tagNames: ['walk', 'work'] });
  expect(names(tags.matching('W'))).toEqual(['work', 'walk']);
  phone.diary.edit(id, { tagNames: ['work'] });
  expect(names(tags.matching(''))).toEqual(['work']);
  expect(names(tags.all)).toEqual(['walk', 'work']);
});

test('renaming onto an existing name merges the two, and deleting takes both off every entry', async () => {
  const phone = await TestPhone.open();
  const { tags } = phone.diary;
  phone.checkIn({ tagNames: ['walks'] });
  phone.checkIn({ tagNames: ['Walk', 'walks'] });

  tags.rename(tags.named('walks')!, 'walk');
  expect(names(tags.all)).toEqual(['Walk']);
  expect([...tags.uses.values()]).toEqual([2]);

  tags.delete(tags.all[0]);
  expect(tags.all).toEqual([]);
  expect(phone.diary.entries.flatMap(({ tagIds }) => tagIds)).toEqual([]);
});

test('the same name made on two phones reads as one tag', async () => {
  const first = await TestPhone.open();
  const second = await TestPhone.open(first.account);
  second.ports.clock.wall += 1;
  first.checkIn({ tagNames: ['Sleep'] });
  second.checkIn({ tagNames: ['sleep'] });
  for (const phone of [first, second]) await phone.backup.syncNow();

  expect(names(second.diary.tags.all)).toEqual(['Sleep']);
  second.session.browsing.show({ tagIds: [second.diary.tags.all[0].id] });
  expect(second.session.browsing.matchCount).toBe(2);
});

test.each(['deleter', 'user'])(
  'a tag deleted as unused lives on if another phone used it (%s syncs first)',
  async (who) => {
    const deleter = await TestPhone.open();
    deleter.diary.tags.idsFor(['garden']);
    await deleter.settle();
    const user = await TestPhone.open(deleter.account);

    const { id } = user.checkIn({ tagNames: ['garden'] });
    deleter.diary.tags.delete(deleter.diary.tags.all[0]);
    const order = who === 'user' ? [user, deleter] : [deleter, user];
    for (const phone of [...order, ...order]) await phone.backup.syncNow();

    for (const { diary } of order)
      expect(names(diary.tags.of(diary.entry(id)!))).toEqual(['garden']);
  },
);
