/** Someone with an eating disorder may read these: see "Words" in LOOK.md. */
export const diet = [
  {
    id: 'diet-01',
    title: 'Mealtimes lately',
    suggestedMin: 2,
    prompts: [
      'What have mealtimes been like lately: where are you, and what is going on around you?',
      'Which time of day feels easiest?',
      'What would make one mealtime tomorrow a little calmer?',
    ],
  },
  {
    id: 'diet-02',
    title: 'Who is at the table',
    suggestedMin: 2,
    prompts: [
      'How do you find eating with other people at the moment? And on your own?',
      'Who do you feel at ease sharing a meal with, and what do they do that helps?',
    ],
  },
  {
    id: 'diet-03',
    title: 'Appetite comes and goes',
    suggestedMin: 2,
    prompts: [
      'How would you describe your appetite these past few days? Any answer is welcome here.',
      'What else has been going on in those days?',
      'Is there anything about it that you would like someone to understand?',
    ],
  },
  {
    id: 'diet-04',
    title: 'The rhythm of my day',
    suggestedMin: 3,
    prompts: [
      'Walk through yesterday. When did you have some energy, and when did it dip?',
      'Where did the day leave room to stop for a meal or a warm drink?',
      'If tomorrow could have one unhurried pause, when would it be?',
    ],
  },
  {
    id: 'diet-05',
    title: 'When cooking is out of reach',
    suggestedMin: 3,
    prompts: [
      'On a tiring day, which part is hardest: deciding, shopping, cooking, sitting down or clearing up?',
      'What has made eating easier on days like that?',
      'What could be ready and waiting next time, and who might lend a hand?',
    ],
  },
  {
    id: 'diet-06',
    title: 'A taste that takes me back',
    suggestedMin: 2,
    prompts: [
      'Which taste or smell takes you back to somewhere you liked being?',
      'Describe the place, and anyone who was there.',
      'What part of that would you welcome at a mealtime now?',
    ],
  },
];
