import { moods } from '../../../app/src/core/diary/mood';
import { isClip, type Entry } from '../../../app/src/core/diary/records';
import type { TestPhone } from '../TestPhone';
import { wordsOf, World } from './World';

const STEPS = 40;
const DAY_MS = 24 * 3600_000;

type Step = (phone: TestPhone, entry?: Entry) => unknown;

/** One seeded story of three phones, their user and their bad luck. Rejects if a promise is broken. */
export async function runHistory(seed: number) {
  const world = new World(seed);
  const { dice, wire, phones } = world;
  // Half have no rollback, so that "uploaded" is checked at every step to their end.
  const steps = [
    ...userSteps(world),
    ...userSteps(world),
    ...mishaps(world),
    ...(dice.chance(50) ? rollbacks(world) : []),
  ];
  try {
    for (const phone of phones) await phone.relaunch();
    // Half are long enough for edits to go to the recent file.
    if (dice.chance(50))
      phones[0].diary.replica.add({
        points: [{ id: 'long', text: 'x'.repeat(33_000), position: 0 }],
      });

    for (let step = 0; step < STEPS; step++) {
      const phone = dice.pick(phones)!;
      await dice.pick(steps)!(phone, dice.pick(phone.diary.entries));
      if (dice.chance(60)) await phone.ports.clock.advance(dice.pick([600, 600, 6000, 200_000])!);
      for (let moves = dice.below(16); moves >= 0; moves--) {
        await world.check();
        wire.moveOne();
      }
      await world.check();
    }
    await world.finish();
  } catch (cause) {
    throw new Error(`History ${seed}: ${(cause as Error).message.split('\n')[0]}`, { cause });
  }
}

function userSteps({ dice, recordings, deletedByUser }: World): Step[] {
  const someTags = () => ['sleep', 'Sleep', 'work', 'walk'].filter(() => dice.chance(30));
  const fields = ({ diary }: TestPhone) => {
    const id = diary.replica.newId();
    return { id, title: wordsOf(id), tagNames: someTags() };
  };
  const record: Step = async (phone) => recordings.add((await phone.saveClip(fields(phone))).id);
  return [
    record,
    record,
    (phone) => phone.checkIn(fields(phone)),
    ({ diary }, entry) => entry && diary.edit(entry.id, { mood: dice.pick(moods) }),
    ({ diary }, entry) => entry && diary.edit(entry.id, { tagNames: someTags() }),
    ({ diary }, entry) =>
      entry && diary.edit(entry.id, { note: wordsOf(entry.id).repeat(dice.pick([1, 2, 3, 400])!) }),
    ({ diary }, entry) => entry && deletedByUser.add(entry.id) && diary.delete([entry.id]),
    ({ diary: { tags } }) => {
      const tag = dice.pick(tags.all);
      return tag && (dice.chance(50) ? tags.delete(tag) : tags.rename(tag, 'walk'));
    },
    ({ backup }, entry) => {
      if (dice.chance(60)) void backup.upkeep.run('free');
      else if (entry && isClip(entry)) backup.downloads.keep(entry).catch(() => {});
    },
  ];
}

function mishaps(world: World): Step[] {
  const { dice } = world;
  return [
    (phone) => phone.relaunch(),
    ({ ports }) => ports.network.set(dice.pick(['none', 'mobile'] as const)!),
    ({ ports }) => ports.network.set('wifi'),
    ({ ports }) => (ports.clock.wall += (dice.below(81) - 40) * DAY_MS),
    async function loseOrGarbleValue(phone) {
      const { values } = phone.store;
      const [key, value] = dice.pick([...values]) ?? ['', ''];
      const at = dice.below(value.length + 1);
      if (dice.chance(50)) values.delete(key);
      else values.set(key, `${value.slice(0, at)}z${value.slice(at + 1)}`);
      await phone.relaunch();
      await world.acceptLosses();
    },
  ];
}

function rollbacks(world: World): Step[] {
  const { files } = world.account.server;
  const backups = [new Map(files)];
  return [
    () => backups.push(new Map(files)),
    async () => {
      files.clear();
      for (const [path, file] of world.dice.pick(backups)!) files.set(path, file);
      await world.recordRollback();
    },
  ];
}
