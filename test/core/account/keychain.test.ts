import { when } from 'mobx';
import { describe, expect, it, vi } from 'vitest';
import { EMAIL, localPhone, PASSWORD } from './localPhone';

const failure = new Error('User interaction is not allowed');

describe('a keychain that throws', () => {
  it('at launch changes nothing, and is read again on return to the app', async () => {
    const { ports, core, relaunch } = await localPhone();
    await core.lock.setEnabled(true);
    const before = new Map(ports.keychain.values);
    const get = vi.spyOn(ports.keychain, 'get').mockRejectedValue(failure);
    const again = await relaunch();
    expect(again.account).toMatchObject({ keychainUnreadable: true, session: null });
    expect(ports.keychain.values).toEqual(before);

    get.mockRestore();
    ports.presence.set('background');
    ports.presence.set('active');
    await when(() => again.session !== null);
    expect(again.session?.id).toBe(core.session?.id);
    expect(again.lock.locked).toBe(true);
  });

  it('for the lock setting alone does not open the diary unlocked', async () => {
    const { ports, core, relaunch } = await localPhone();
    await core.lock.setEnabled(true);
    const { get } = ports.keychain;
    ports.keychain.get = (key) => (key === 'app-lock' ? Promise.reject(failure) : get(key));
    expect((await relaunch()).session).toBeNull();
  });

  it('at sign-in still opens the diary, and says that it will ask again', async () => {
    const { ports, core } = await localPhone();
    await core.account.signOut();
    const { set } = ports.keychain;
    ports.keychain.set = (key, value) =>
      key === 'sign-in' ? Promise.reject(failure) : set(key, value);
    await core.account.signIn(EMAIL, PASSWORD);
    expect(core.session).not.toBeNull();
    expect(core.notices.latest?.text).toMatch(/sign in again next time/);
  });

  it('at sign-out leaves the user signed in, and says so', async () => {
    const { ports, core } = await localPhone();
    vi.spyOn(ports.keychain, 'set').mockRejectedValue(failure);
    await expect(core.account.signOut()).rejects.toThrow(failure);
    expect(core.account.signedIn?.connected).toBe(true);
  });
});

describe('a keychain that', () => {
  it('silently fails to remove a value still gives up the keys at sign-out', async () => {
    const { ports, core, relaunch } = await localPhone();
    const { root } = core.account.signedIn!.record;
    ports.keychain.remove = async () => {};
    await core.account.signOut();
    expect([...ports.keychain.values.values()].join()).not.toContain(root);
    expect((await relaunch()).helpSession).toBeNull();
  });

  it.each(['loses', 'garbles'])('%s its values leaves the diary to its password', async (how) => {
    const { ports, core, relaunch } = await localPhone();
    core.session?.store.set('word', 'heron');
    if (how === 'loses') ports.keychain.values.clear();
    else ports.keychain.values.set('sign-in', '{"standing":"conn');
    const { account, waysBack } = await relaunch();
    expect(account).toMatchObject({ session: null, holdsDiaries: true });
    await expect(waysBack.findDiaries(EMAIL, 'a guess')).rejects.toThrow('no-diary-here');
    const [found] = await waysBack.findDiaries(EMAIL, PASSWORD);
    await waysBack.visit(found!);
    expect(account.session?.store.get('word')).toBe('heron');
  });

  it('outlives an uninstall signs nobody in', async () => {
    const { ports, core, relaunch } = await localPhone();
    await core.lock.setEnabled(true);
    ports.files.disk.clear();
    ports.stores.plain.values.clear();
    ports.stores.encrypted.clear();
    const again = await relaunch();
    expect(again.helpSession).toBeNull();
    expect(again.lock.enabled).toBe(false);
    expect([...ports.keychain.values.values()].join()).not.toContain(EMAIL);
  });
});

describe('a store that', () => {
  it('lost the settings is not taken for a fresh install', async () => {
    const { ports, relaunch } = await localPhone();
    ports.stores.plain.values.clear();
    expect((await relaunch()).session).not.toBeNull();
  });

  it('cannot be read stops nothing from starting, and can be tried again', async () => {
    const { ports, relaunch } = await localPhone();
    vi.spyOn(ports.stores, 'openEncrypted').mockRejectedValueOnce(failure);
    const get = vi.spyOn(ports.stores.plain, 'get').mockImplementation(() => {
      throw failure;
    });
    const { account } = await relaunch();
    expect(account.diary).toMatchObject({ unreadable: true, session: null });
    get.mockRestore();
    await account.start();
    expect(account.session).not.toBeNull();
  });
});
