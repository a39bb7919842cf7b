import { describe, expect, test } from 'vitest';
import { TestPhone } from '../../support/TestPhone';

/** Saves a clip offline, then relaunches with the thumbnail listing pending until `finishListing`. */
async function launchWithPendingListing() {
  const phone = await TestPhone.open();
  phone.ports.network.set('none');
  const clip = await phone.saveClip();
  await phone.session.clipFiles.makeThumbnail(clip);

  let finishListing = () => {};
  const listingFinished = new Promise<void>((resolve) => (finishListing = resolve));
  const { files } = phone.ports;
  const openDirectory = files.folder.bind(files);
  files.folder = (id) => {
    const directory = openDirectory(id);
    if (!id.endsWith('-thumbnails')) return directory;
    return { ...directory, names: () => listingFinished.then(directory.names) };
  };
  await phone.relaunch();
  return { phone, clip, finishListing };
}

describe('while the thumbnail listing is pending', () => {
  test('a stored thumbnail can be displayed', async () => {
    const { phone, clip } = await launchWithPendingListing();
    const uri = phone.session.clipFiles.thumbnailUri(clip);
    expect(phone.ports.files.disk.has(uri!)).toBe(true);
  });

  test('deleting a clip removes its thumbnail once the listing finishes', async () => {
    const { phone, clip, finishListing } = await launchWithPendingListing();
    phone.diary.delete([clip.id]);
    await phone.settle();
    finishListing();
    await phone.settle();
    expect(phone.ports.files.disk.size).toBe(0);
  });

  test('an upload waits for the listing, so that it includes the thumbnail', async () => {
    const { phone, clip, finishListing } = await launchWithPendingListing();
    phone.ports.network.set('wifi');
    await phone.settle();
    expect(phone.uploadState(clip)).toBe('uploading');
    finishListing();
    await phone.settle();
    expect([...phone.account.server.files.keys()]).toContainEqual(
      expect.stringContaining(`${clip.id}.jpg`),
    );
  });
});
