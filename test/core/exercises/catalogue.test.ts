import { expect, test } from 'vitest';
import { answersTo } from '../../../app/src/core/exercises/answersTo';
import { categories, exercises, type Category } from '../../../app/src/core/exercises/catalogue';
import { TestPhone } from '../../support/TestPhone';

const within = (...wanted: readonly Category[]) =>
  exercises.filter(({ category }) => wanted.includes(category));

const linesWith = (words: string, wanted: readonly Category[]) =>
  within(...wanted)
    .flatMap(({ title, prompts }) => [title, ...prompts])
    .filter((line) => new RegExp(`\\b(${words})`, 'i').test(line));

/** Saved clips name an id and a prompt's place. Reword a prompt around its phrase; only ever append. */
const permanent: Record<string, string[]> = {
  'wellbeing-01': ['a little easier', 'see or hear'],
  'wellbeing-02': ['most out of you', 'gave a little back', 'some room'],
  'wellbeing-03': ['were weather', 'roll in', 'feel like doing'],
  'wellbeing-04': ['before bed', 'the night', 'this morning'],
  'wellbeing-05': ['returning to', 'loudest', 'someone you love'],
  'wellbeing-06': ['ordinary day', 'has changed', 'hard to say', 'ask next time'],
  'relationships-01': ['easy to be around', 'listened to', 'them to know'],
  'relationships-02': ['in your head', 'Say it here', 'matters most'],
  'relationships-03': ['Which conversation', 'would understand', 'as it ended'],
  'relationships-04': ['said yes', 'say no', 'which words'],
  'relationships-05': ['seen or heard from', 'time alone', 'would suit you'],
  'relationships-06': ['small kindness', 'remember'],
  'diet-01': ['mealtimes been like', 'feels easiest', 'calmer'],
  'diet-02': ['with other people', 'at ease'],
  'diet-03': ['your appetite', 'What else', 'someone to understand'],
  'diet-04': ['some energy', 'room to stop', 'pause'],
  'diet-05': ['part is hardest', 'made eating easier', 'ready and waiting'],
  'diet-06': ['taste or smell', 'the place', 'welcome'],
  'crisis-01': ['want to hear', 'lose sight of', 'one small thing'],
  'crisis-02': ['small changes', 'someone close', 'do first'],
  'crisis-03': ['has helped', 'steadies you', 'within reach'],
  'crisis-04': ['call or text', 'first sentence', 'want from them'],
  'crisis-05': ['feel safest', 'where you live', 'could help you'],
  'crisis-06': ['gentle morning', 'could wait', 'hear from'],
};

test('ids and the order of prompts never change', () => {
  expect(exercises.map(({ id, prompts }) => [id, prompts])).toEqual(
    Object.entries(permanent).map(([id, phrases]) => [
      id,
      phrases.map((phrase) => expect.stringContaining(phrase)),
    ]),
  );
});

test.each(categories)('%s has five or more exercises, each of which fits one clip', (category) => {
  expect(within(category).length).toBeGreaterThanOrEqual(5);
  for (const { prompts, suggestedMin } of within(category)) {
    expect([1, 2, 3, 4]).toContain(prompts.length);
    expect([1, 2, 3, 4, 5]).toContain(suggestedMin);
  }
});

test('titles differ, as the Diary groups by them', () => {
  expect(new Set(exercises.map(({ title }) => title)).size).toBe(exercises.length);
});

test('nothing diagnoses, advises, looks for causes, scores or blames', () => {
  const clinical = 'diagnos|symptom|disorder|depress|anxiety|illness|treat|therap|cure';
  const judging = 'should|must|ought|need to|why|because|cause|score|streak|guilt|fail|fault|blame';
  expect(linesWith(`${clinical}|${judging}`, categories)).toEqual([]);
});

test('diet prompts leave out weight, calories, amounts, bodies, and good and bad food', () => {
  const amounts =
    'calori|amount|portion|serving|how much|how many|too much|too little|enough|more|less|skip|binge';
  const bodies = 'weigh|bod(y|ies)|shape|size|fat|thin\\b|slim';
  const verdicts = 'good|bad|better|worse|healthy|unhealthy|junk|clean|sugar';
  expect(linesWith(`${amounts}|${bodies}|${verdicts}`, ['diet'])).toEqual([]);
});

test('crisis prompts leave out methods, worst moments, promises and the effect on others', () => {
  const methods = 'method|means|suicid|kill|die|death|harm|hurt|overdos|pill|weapon';
  const burdens = 'worst|lowest|darkest|promis|swear|contract|miss you|without you|burden|selfish';
  expect(linesWith(`${methods}|${burdens}|stanley|safety plan`, ['crisis'])).toEqual([]);
});

test('earlier answers come newest first, across months, and a deleted one goes', async () => {
  const phone = await TestPhone.open();
  const older = await phone.saveClip({ exerciseId: 'diet-01', day: '2026-11-30' });
  const newer = await phone.saveClip({ exerciseId: 'diet-01', promptIndex: 1 });
  await phone.saveClip({ exerciseId: 'diet-02' });
  await phone.saveClip();
  const answers = () => answersTo('diet-01', phone.diary.months).map(({ id }) => id);

  expect(answers()).toEqual([newer.id, older.id]);
  phone.diary.delete([newer.id]);
  expect(answers()).toEqual([older.id]);
});
