import type { SampleEntry } from '../../../dev/sample/addEntries';
import type { Phone } from './Phone';

export const LONG_EMAIL = 'someone.with.a.rather.long.address@mail.example.org';
const LONG_TITLE =
  'Awake since four, going over the conversation again, and then the sun came up 🌅🙂';
const RTL_TITLE = 'يوم هادئ';
const RTL_TEXT = 'نمت جيداً الليلة الماضية، ثم مشيت إلى النهر مع أختي';
const MIXED_DIRECTION_NOTE = `Woke early and could not settle. 🌧️ It eased once I was outside.\n\n${RTL_TEXT}`;
const LONG_TAG = 'talking things over with my GP';
const TEN_TAGS = [
  LONG_TAG,
  'sleep',
  '🌧️ rainy days',
  'משפחה',
  'medication',
  'Schlafstörungenundgrübeleien',
  'work',
  '散歩',
  'friends',
  'walk',
];

/** Enough check-ins, with enough contrast between them, for every card in Insights to render. */
const checkIns = Array.from({ length: 24 }, (_, index): SampleEntry => {
  const isTagged = index % 4 === 0;
  return {
    daysAgo: index + 3,
    time: `${(index * 7) % 24}:30`,
    mood: isTagged ? 5 : 2,
    tagNames: isTagged ? [LONG_TAG] : [],
  };
});

const entries: SampleEntry[] = [
  {
    mood: 5,
    time: '00:01',
    durationSec: 6,
    title: LONG_TITLE,
    note: MIXED_DIRECTION_NOTE,
    tagNames: TEN_TAGS,
    exerciseId: 'crisis-01',
  },
  { mood: 1, daysAgo: 1, durationSec: 1, private: true },
  { mood: 2, daysAgo: 2, title: RTL_TITLE, note: MIXED_DIRECTION_NOTE, tagNames: TEN_TAGS },
  ...checkIns,
  { mood: 3, daysAgo: 500 },
];

/** Signs up and seeds content at the input limits: an 80-character title, ten tags, emoji and right-to-left text. */
export async function seedEdgeCaseDiary(phone: Phone) {
  await phone.signUp(LONG_EMAIL);
  await phone.seed(entries);
  await phone.page.evaluate((text) => {
    const { crisisPlan, appointment } = window.dev.core.session!;
    const contacts = ['Community mental health team', 'أختي 💛'].map((label) => ({
      ...crisisPlan.blankContact(),
      label,
      phoneText: '+44 7700 900123',
    }));
    crisisPlan.save(crisisPlan.current, { noteIds: [], text, contacts });
    for (const paragraph of text.split('\n\n')) appointment.addPoint(paragraph);
  }, MIXED_DIRECTION_NOTE);
  await phone.backedUp();
}
