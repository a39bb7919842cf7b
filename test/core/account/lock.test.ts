import { when } from 'mobx';
import { describe, expect, it, vi } from 'vitest';
import { EMAIL, localPhone, PASSWORD } from './localPhone';

async function phoneWithLock() {
  const phone = await localPhone();
  expect(await phone.core.lock.setEnabled(true)).toBe('done');
  return { ...phone, lock: phone.core.lock };
}

describe('the app lock', () => {
  it('is off by default, and then never prompts', async () => {
    const { ports, relaunch } = await localPhone();
    ports.unlock.result = 'refused';
    const { lock } = await relaunch();
    expect(lock.locked).toBe(false);
    expect(await lock.confirm('Export')).toBe(true);
  });

  it('is locked from the first moment that there is a diary, until the prompt is passed', async () => {
    const { ports, relaunch } = await phoneWithLock();
    const { lock } = await relaunch();
    expect(lock.locked).toBe(true);
    vi.spyOn(ports.unlock, 'prompt')
      .mockResolvedValueOnce('refused')
      .mockRejectedValueOnce(new Error('No activity'));
    await lock.unlock();
    await lock.unlock();
    expect(lock.locked).toBe(true);
    await lock.unlock();
    expect(lock.locked).toBe(false);
  });

  it('authenticates to turn on and to turn off', async () => {
    const { ports, core } = await localPhone();
    for (const result of ['refused', 'unavailable'] as const) {
      ports.unlock.result = result;
      expect(await core.lock.setEnabled(true)).toBe(result);
      expect(core.lock.enabled).toBe(false);
    }
    ports.unlock.result = 'passed';
    await core.lock.setEnabled(true);
    ports.unlock.result = 'refused';
    expect(await core.lock.setEnabled(false)).toBe('refused');
    expect(core.lock).toMatchObject({ enabled: true, locked: false });
  });

  it.each([
    { away: '119 s', ran: 119_000, wallJump: 0, locked: false },
    { away: '120 s', ran: 120_000, wallJump: 0, locked: true },
    { away: '3 minutes asleep', ran: 1_000, wallJump: 180_000, locked: true },
    { away: '3 minutes, with the clock set back', ran: 180_000, wallJump: -170_000, locked: true },
    { away: '20 s, with the clock set back', ran: 20_000, wallJump: -3_600_000, locked: true },
    { away: '20 s, with the clock corrected', ran: 20_000, wallJump: -300, locked: false },
  ])('after $away in the background, locked is $locked', async ({ ran, wallJump, locked }) => {
    const { ports, lock } = await phoneWithLock();
    ports.presence.set('background');
    await ports.clock.advance(ran);
    ports.clock.wall += wallJump;
    ports.presence.set('inactive');
    expect(lock.locked).toBe(locked);
    ports.presence.set('active');
    expect(lock.locked).toBe(locked);
  });

  it('counts neither time spent inactive nor several short absences', async () => {
    const { ports, lock } = await phoneWithLock();
    for (const presence of [
      'inactive',
      'inactive',
      'background',
      'active',
      'background',
    ] as const) {
      ports.presence.set(presence);
      await ports.clock.advance(90_000);
    }
    ports.presence.set('active');
    expect(lock.locked).toBe(false);
  });

  it("does not lock again after a slow answer on Android's passcode screen", async () => {
    const { ports, relaunch } = await phoneWithLock();
    const { lock } = await relaunch();
    ports.unlock.prompt = async () => {
      ports.presence.set('background');
      await ports.clock.advance(180_000);
      return 'passed';
    };
    await lock.unlock();
    ports.presence.set('active');
    expect(lock.locked).toBe(false);
  });

  it('belongs to the phone, and does not ask again straight after a sign-in', async () => {
    const { core, relaunch } = await phoneWithLock();
    await core.account.signOut();
    const { account, lock } = await relaunch();
    expect(lock).toMatchObject({ enabled: true, locked: false });
    await account.signIn(EMAIL, PASSWORD);
    expect(lock.locked).toBe(false);
  });
});

describe('on a phone whose passcode was removed', () => {
  it('the account password unlocks, offline', async () => {
    const { ports, relaunch } = await phoneWithLock();
    ports.unlock.result = 'unavailable';
    ports.network.set('none');
    const { lock } = await relaunch();
    await lock.unlock();
    expect(lock).toMatchObject({ locked: true, needsPassword: true });
    await expect(lock.enterPassword('a guess')).rejects.toThrow('wrong-credentials');
    expect(lock.locked).toBe(true);
    await lock.enterPassword(PASSWORD);
    expect(lock.locked).toBe(false);
  });

  describe('and then replaced', () => {
    async function launchWithReplacedPasscode() {
      const { ports, relaunch } = await phoneWithLock();
      ports.unlock.result = 'unavailable';
      await (await relaunch()).lock.unlock();
      ports.unlock.result = 'passed';
      return { core: await relaunch(), relaunch };
    }

    it('the new passcode does not unlock the app', async () => {
      const { core } = await launchWithReplacedPasscode();
      await core.lock.unlock();
      expect(core.lock).toMatchObject({ locked: true, needsPassword: true });
    });

    it('the new passcode cannot reset the password', async () => {
      const { core } = await launchWithReplacedPasscode();
      const result = core.waysBack.resetPassword(EMAIL, 'lantern orchard tide', null);
      await expect(result).rejects.toThrow('no-passcode');
    });

    it('the new passcode unlocks the app after the password is entered once', async () => {
      const { core, relaunch } = await launchWithReplacedPasscode();
      await core.lock.enterPassword(PASSWORD);
      const { lock } = await relaunch();
      await lock.unlock();
      expect(lock.locked).toBe(false);
    });
  });

  it('a confirmation waits for the password, or for Cancel', async () => {
    const { ports, lock } = await phoneWithLock();
    ports.unlock.result = 'unavailable';
    const cancelled = lock.confirm('Export');
    await when(() => lock.question !== null);
    lock.dismiss();
    expect(await cancelled).toBe(false);

    const answered = lock.confirm('Export');
    await when(() => lock.question !== null);
    await lock.enterPassword(PASSWORD);
    expect(await answered).toBe(true);
  });
});

it('stays enabled after a keychain read error at launch', async () => {
  const { ports, relaunch } = await phoneWithLock();
  const { get } = ports.keychain;
  ports.keychain.get = () => Promise.reject(new Error('Locked'));
  const { account, lock } = await relaunch();
  await ports.clock.advance(0);
  ports.keychain.get = get;
  await account.signIn(EMAIL, PASSWORD);
  expect(lock.enabled).toBe(true);
});
