import { describe, expect, test } from 'vitest';
import { numberIn } from '../../../app/src/core/care/numberIn';
import { isComplete, type Plan } from '../../../app/src/core/care/plan';
import { TestPhone } from '../../support/TestPhone';

const planOf = (phone: TestPhone) => phone.session.crisisPlan.current;
const labelsOn = (phone: TestPhone) =>
  planOf(phone)
    .contacts.map(({ label }) => label)
    .sort();

const person = (phone: TestPhone, label: string, phoneText = '07700 900123') => ({
  ...phone.session.crisisPlan.blankContact(),
  label,
  phoneText,
});

function save(phone: TestPhone, changes: Partial<Plan>, shown = planOf(phone)) {
  phone.session.crisisPlan.save(shown, { ...shown, ...changes });
}

async function twoPhones() {
  const one = await TestPhone.open();
  const two = await TestPhone.open(one.account);
  const sync = async () => {
    for (const phone of [one, two, one]) await phone.backup.syncNow();
  };
  return { one, two, sync };
}

describe('the plan', () => {
  test('a new text replaces the old, which leaves no words behind', async () => {
    const phone = await TestPhone.open();
    save(phone, { text: 'Put the kettle on' });
    save(phone, { text: ' Sit by the window\n' });
    await phone.relaunch();
    expect(planOf(phone).text).toBe('Sit by the window');
    expect(phone.store.everything()).not.toContain('kettle');

    save(phone, { text: '' });
    expect(planOf(phone)).toEqual({ text: '', noteIds: [], contacts: [] });
  });

  test('a save that the phone refuses keeps the old text, and can be tried again', async () => {
    const phone = await TestPhone.open();
    save(phone, { text: 'Old' });
    phone.store.refusesWrites = true;
    expect(() => save(phone, { text: 'New' })).toThrow();
    expect(planOf(phone).text).toBe('Old');
    phone.store.refusesWrites = false;
    save(phone, { text: 'New' });
    expect(planOf(phone).text).toBe('New');
  });

  test('texts written apart both stay, uncut, until the user tidies them', async () => {
    const { one, two, sync } = await twoPhones();
    save(one, { text: 'Shared' });
    await sync();
    save(one, { text: 'a'.repeat(2000) });
    two.ports.clock.wall += 1000;
    save(two, { text: 'b'.repeat(2000) });
    await sync();
    expect(planOf(one).text).toBe(`${'a'.repeat(2000)}\n\n${'b'.repeat(2000)}`);
    expect(planOf(two)).toEqual(planOf(one));

    save(two, { text: 'Tidied' });
    await sync();
    expect(planOf(one).text).toBe('Tidied');
  });

  test('what arrives while the editor is open is not saved over', async () => {
    const { one, two, sync } = await twoPhones();
    const sister = person(one, 'Sister');
    save(one, { text: 'Shared', contacts: [sister] });
    await sync();
    const shown = planOf(one);
    save(two, {
      text: 'From afar',
      contacts: [{ ...sister, phoneText: '07700 900456' }, person(two, 'GP')],
    });
    await sync();

    one.ports.clock.wall += 1000;
    save(one, { text: 'From here', contacts: [{ ...sister, label: 'Big sister' }] }, shown);
    expect(planOf(one).text).toBe('From afar\n\nFrom here');
    expect(labelsOn(one)).toEqual(['Big sister', 'GP']);
    expect(planOf(one).contacts.find(({ id }) => id === sister.id)?.phoneText).toBe('07700 900456');
  });

  test('people added on two phones all stay, past five, and a removal reaches both', async () => {
    const { one, two, sync } = await twoPhones();
    save(one, { contacts: ['A', 'B', 'C'].map((label) => person(one, label)) });
    save(two, { contacts: ['D', 'E', 'F', 'G'].map((label) => person(two, label)) });
    await sync();
    save(one, { contacts: planOf(one).contacts.filter(({ label }) => label !== 'D') });
    await sync();
    expect(labelsOn(two)).toEqual(['A', 'B', 'C', 'E', 'F', 'G']);
  });

  test('a person needs a name and a number, and a row left blank is dropped', async () => {
    const phone = await TestPhone.open();
    const complete = (label: string, phoneText: string) =>
      isComplete({ ...planOf(phone), contacts: [person(phone, label, phoneText)] });
    expect([complete('GP', '111'), complete(' ', '')]).toEqual([true, true]);
    expect([complete('GP', 'ask at the desk'), complete(' ', '111')]).toEqual([false, false]);

    save(phone, { contacts: [person(phone, ' ', ''), person(phone, ' Crisis\nteam ')] });
    expect(labelsOn(phone)).toEqual(['Crisis team']);
  });
});

test.each([
  ['000', '000'],
  ['(202) 555-0142', '2025550142'],
  ['+44 (0)20 7946 0000', '+442079460000'],
  ['(+44) 7700 900123', '+447700900123'],
  ['\u202D+1\u00A0202\u2011555\u20110142\u202C', '+12025550142'],
  ['０７７００ ９００１２３', '07700900123'],
  ['030/23125000', '03023125000'],
  ['111, option 2', '111'],
  ['24/7 line 0808 157 0000 ext. 12', '08081570000'],
  ['07700 900123 / 07700 900456', '07700900123'],
  ['07700 900123?body=hello&x=1', '07700900123'],
  ['*#06#', '06'],
  ['javascript:void', ''],
])('%j is dialled as %j', (typed, dialled) => {
  expect(numberIn(typed)).toBe(dialled);
});

describe('the message', () => {
  async function backedUpMessage() {
    const { one, two, sync } = await twoPhones();
    const [message, other] = [await one.saveClip(), await one.saveClip()];
    one.diary.setPreferences({ messageClipId: message.id });
    await one.settle();
    return { one, two, sync, message, other, files: two.session.clipFiles };
  }

  test('another phone downloads it by itself, with its picture, and no other clip', async () => {
    const { two, sync, message, other, files } = await backedUpMessage();
    await sync();
    await two.settle();
    expect([files.hasVideo(message), files.hasVideo(other)]).toEqual([true, false]);
    expect(files.thumbnailUri(message)).not.toBeNull();
  });

  test('it waits for Wi-Fi if videos must, and tries again after a failure', async () => {
    const { two, sync, message, files } = await backedUpMessage();
    two.session.device.setWifiOnly(true);
    two.ports.network.set('mobile');
    await sync();
    await two.settle();
    expect(files.hasVideo(message)).toBe(false);

    two.account.server.refusesAll = 'unavailable';
    two.ports.network.set('wifi');
    await two.settle();
    expect(files.hasVideo(message)).toBe(false);

    two.account.server.refusesAll = null;
    await two.ports.clock.advance(10_000);
    expect(files.hasVideo(message)).toBe(true);
  });

  test('deleting the clip takes it off every phone', async () => {
    const { one, two, sync, message, files } = await backedUpMessage();
    await sync();
    one.diary.delete([message.id]);
    await sync();
    await two.settle();
    expect(two.session.crisisPlan.message).toBeUndefined();
    expect(files.hasVideo(message)).toBe(false);
  });
});
