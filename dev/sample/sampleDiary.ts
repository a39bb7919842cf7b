import type { SampleEntry } from './addEntries';

type Mood = SampleEntry['mood'];
type Row = [daysAgo: number, time: string, Mood, sec: number, title: string, tags: string];

/** Four months: a slide under work and poor sleep, a low fortnight, then an uneven climb. */
const CLIPS: [...Row, more?: Partial<SampleEntry>][] = [
  [1, '08:15', 4, 42, 'Slept through, finally', 'sleep walk'],
  [2, '19:40', 5, 130, 'After the call', 'family', { exerciseId: 'relationships-01' }],
  [3, '23:05', 2, 38, 'Not ready to say this out loud', 'worry', { private: true }],
  [5, '13:10', 4, 55, 'Lunch away from my desk', 'work', { exerciseId: 'diet-01' }],
  [6, '10:30', 5, 27, 'Down by the canal', 'walk friends'],
  [8, '18:20', 3, 65, 'Quiet day', 'work'],
  [
    11,
    '17:05',
    4,
    96,
    'What came up in the session',
    'therapy',
    { note: 'I sound calmer than I felt.' },
  ],
  [13, '22:45', 2, 49, 'The deadline moved again', 'work sleep'],
  [16, '09:20', 5, 72, 'For a harder day', 'walk', { exerciseId: 'crisis-01' }],
  [19, '20:10', 4, 34, 'Cooked for two', 'friends', { exerciseId: 'diet-02' }],
  [22, '07:50', 3, 21, 'Slow start', 'sleep'],
  [25, '17:15', 4, 88, 'Saying no, once', 'therapy work'],
  [28, '11:00', 4, 40, 'Small good things', 'walk', { exerciseId: 'wellbeing-01' }],
  [32, '21:30', 2, 77, 'Cancelled on everyone', 'friends worry'],
  [36, '15:45', 4, 31, 'An hour in the garden', 'family'],
  [39, '17:10', 3, 104, 'Harder session than usual', 'therapy'],
  [43, '08:05', 3, 25, 'Two weeks on the new dose', 'medication sleep'],
  [
    47,
    '19:00',
    3,
    58,
    'A message I keep not sending',
    'friends',
    { exerciseId: 'relationships-02' },
  ],
  [51, '12:25', 4, 19, 'Made it round the park', 'walk'],
  [53, '17:20', 3, 81, 'First session', 'therapy', { note: 'Worth showing next time.' }],
  [57, '10:40', 3, 63, 'Told the GP', 'medication'],
  [62, '14:00', 2, 46, 'What I notice first', 'worry', { exerciseId: 'crisis-02' }],
  [66, '03:20', 1, 92, 'Awake again', 'sleep worry', { private: true }],
  [69, '16:30', 2, 14, 'Stayed home', 'work'],
  [73, '22:15', 1, 57, 'Everything feels heavy', 'sleep'],
  [78, '18:45', 3, 44, 'My sister came round', 'family'],
  [84, '20:30', 2, 36, 'No appetite this week', 'work', { exerciseId: 'diet-01' }],
  [90, '23:40', 2, 68, 'Cannot switch off', 'work sleep'],
  [97, '09:10', 3, 52, 'Running on empty', 'work', { exerciseId: 'wellbeing-02' }],
  [104, '14:20', 4, 29, 'Windy on the hill', 'walk friends'],
  [111, '19:25', 3, 47, 'Busy, but managing', 'work'],
  [118, '20:00', 3, 23, 'Trying this out', ''],
];

const CHECK_INS: Record<Mood, Partial<SampleEntry>[]> = {
  1: [{ tagNames: ['sleep'] }, { note: 'Could not face the camera.' }, { tagNames: ['worry'] }],
  2: [{ tagNames: ['work'], note: 'Long day.' }, {}, { tagNames: ['sleep'] }],
  3: [{}, { tagNames: ['work'] }, { tagNames: ['medication'], note: 'Neither up nor down.' }],
  4: [{ tagNames: ['walk'] }, { tagNames: ['family'], note: 'Laughed properly.' }, {}],
  5: [{ tagNames: ['friends'] }, { tagNames: ['walk'], note: 'Sun on my face.' }, {}],
};

const clips = CLIPS.map(([daysAgo, time, mood, durationSec, title, tags, more]) => ({
  ...{ daysAgo, time, mood, durationSec, title, ...more },
  tagNames: tags.split(' '),
}));

/** Check-ins drift from each clip's mood to the next one's, with a wobble and some days missed. */
const checkIns = clips.slice(1).flatMap((earlier, index) => {
  const later = clips[index]!;
  const days = earlier.daysAgo - later.daysAgo;
  return Array.from({ length: days - 1 }, (_, after) => {
    const daysAgo = earlier.daysAgo - after - 1;
    const drift = earlier.mood + ((later.mood - earlier.mood) * (after + 1)) / days;
    const mood = Math.round(drift + 0.45 * Math.sin(daysAgo * 2.4)) as Mood;
    const time = `${8 + ((daysAgo * 5) % 13)}:${(daysAgo * 17) % 60}`;
    return { daysAgo, time, mood, ...CHECK_INS[mood][daysAgo % 3] };
  }).filter(({ daysAgo }) => daysAgo % 10 !== 0);
});

export const sampleDiary: SampleEntry[] = [...clips, ...checkIns];
