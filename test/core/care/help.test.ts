import { expect, test } from 'vitest';
import { countries } from '../../../app/src/core/care/countries';
import { Help } from '../../../app/src/core/care/Help';
import { localPhone } from '../account/localPhone';

const broken = () => {
  throw new Error('Unreadable');
};

test('each country has its own numbers, as text', () => {
  const table = countries.map(
    ({ code, emergency, support }) =>
      `${code} ${emergency}, ${support.number}${support.takesTexts ? ' or text' : ''}`,
  );
  expect(table).toEqual([
    'AU 000, 13 11 14',
    'CA 911, 988 or text',
    'IN 112, 14416',
    'IE 112, 116 123',
    'NZ 111, 1737 or text',
    'ES 112, 024',
    'GB 999, 116 123',
    'US 911, 988 or text',
  ]);
});

test.each(['DE', null])('a phone whose region is %s is given no number', async (region) => {
  const { core, ports } = await localPhone();
  ports.deviceInfo.region = region;
  expect(new Help(core).country).toBeUndefined();
});

test('the chosen country outlasts signing out, and comes to a new phone with the diary', async () => {
  const { core, ports, relaunch } = await localPhone();
  expect(new Help(core).region).toBe('GB');
  new Help(core).chooseRegion('IE');
  ports.stores.plain.values.clear();
  expect(new Help(core).region).toBe('IE');

  await core.account.signOut();
  new Help(core).chooseRegion('NZ');
  expect(new Help(await relaunch()).region).toBe('NZ');
});

test('promise 6: the numbers show, and can be changed, when nothing on the phone can be read', async () => {
  const { ports, relaunch } = await localPhone();
  ports.network.set('none');
  ports.keychain.get = ports.stores.openEncrypted = async () => broken();
  ports.stores.plain.get = ports.stores.plain.set = broken;

  const help = new Help(await relaunch());
  expect([help.country?.emergency, help.session]).toEqual(['999', null]);
  help.chooseRegion('AU');
  expect(help.country?.emergency).toBe('000');
});

test.each([false, true])(
  'while locked, the plan shows only by choice (%s), and nothing is edited',
  async (helpWhileLocked) => {
    const { core, relaunch } = await localPhone();
    core.session!.diary.setPreferences({ helpWhileLocked });
    await core.lock.setEnabled(true);
    expect(new Help(core).session).toBe(core.session);

    const locked = await relaunch();
    const help = new Help(locked);
    expect([help.session !== null, help.diaryIsOpen]).toEqual([helpWhileLocked, false]);
    help.chooseRegion('ES');
    expect([help.region, locked.session!.diary.preferences.helpCountry]).toEqual(['ES', null]);

    await locked.account.signOut();
    expect(help.session).toBeNull();
  },
);

test('whoever is watching a presentation gets neither the plan nor a way into the diary', async () => {
  const { core } = await localPhone();
  core.session!.presentation.start([], true, { name: 'Appointment' });
  const help = new Help(core);
  expect([help.session, help.diaryIsOpen]).toEqual([null, false]);
});
