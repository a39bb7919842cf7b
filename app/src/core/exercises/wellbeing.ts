export const wellbeing = [
  {
    id: 'wellbeing-01',
    title: 'One small thing',
    suggestedMin: 1,
    prompts: [
      'Which moment of today was a little easier than the rest? A very small one counts.',
      'Where were you, and what could you see or hear?',
    ],
  },
  {
    id: 'wellbeing-02',
    title: 'Where my energy goes',
    suggestedMin: 3,
    prompts: [
      'What took the most out of you this week?',
      'What, if anything, gave a little back?',
      'Looking at the days ahead, where would you like to leave yourself some room?',
    ],
  },
  {
    id: 'wellbeing-03',
    title: 'The weather inside',
    suggestedMin: 2,
    prompts: [
      'If the way you feel just now were weather, what would it be?',
      'When did it roll in, and has it shifted since?',
      'What do you feel like doing in weather like this?',
    ],
  },
  {
    id: 'wellbeing-04',
    title: 'Last night, this morning',
    suggestedMin: 2,
    prompts: [
      'How did you spend the last hour before bed?',
      'What was the night like?',
      'What was the first thing on your mind this morning?',
    ],
  },
  {
    id: 'wellbeing-05',
    title: 'The thought that keeps coming back',
    suggestedMin: 3,
    prompts: [
      'What has your mind been returning to lately? Say it in the words it uses.',
      'When is it loudest, and when does it go quiet?',
      'If someone you love told you the same thing, what would you say to them?',
    ],
  },
  {
    id: 'wellbeing-06',
    title: 'Since my last appointment',
    suggestedMin: 4,
    prompts: [
      'What has an ordinary day been like lately, from waking up to going to bed?',
      'What has changed, and what has stayed the same?',
      'What do you tend to forget, or find hard to say, once you are in the room?',
      'What would you like to ask next time?',
    ],
  },
];
