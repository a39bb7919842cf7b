/** Its answer can become "A message from you" on Help now. */
export const MESSAGE_EXERCISE_ID = 'crisis-01';

/** These only ever look forward: see "Words" in LOOK.md. */
export const crisis = [
  {
    id: MESSAGE_EXERCISE_ID,
    title: 'A message for a hard night',
    suggestedMin: 2,
    prompts: [
      'Say hello to yourself, on a harder day than this one. What would you want to hear first?',
      'What can you see today that is easy to lose sight of then?',
      'What is one small thing to do in the next ten minutes, and who could you reach?',
    ],
  },
  {
    id: 'crisis-02',
    title: 'My first signs',
    suggestedMin: 3,
    prompts: [
      'What small changes tell you that things are starting to get harder?',
      'What might someone close to you notice before you do?',
      'Next time you spot one of those signs, what would you like to do first?',
    ],
  },
  {
    id: 'crisis-03',
    title: 'What has helped before',
    suggestedMin: 3,
    prompts: [
      'What has helped a hard hour pass, even a little?',
      'Is there a place, a sound or something to hold that steadies you?',
      'Which of those could you have within reach at three in the morning?',
    ],
  },
  {
    id: 'crisis-04',
    title: 'Who I can reach',
    suggestedMin: 3,
    prompts: [
      'Who could you call or text by day, and who at night? A helpline counts.',
      'What could your first sentence be? Try saying it here.',
      'What would you want from them: to listen, to come round or to talk about something else?',
    ],
  },
  {
    id: 'crisis-05',
    title: 'A safer place to be',
    suggestedMin: 3,
    prompts: [
      'Where do you feel safest, and how would you get there?',
      'What would make the place where you live feel safer and calmer on a hard night?',
      'Who could help you set that up beforehand?',
    ],
  },
  {
    id: 'crisis-06',
    title: 'A gentle next morning',
    suggestedMin: 2,
    prompts: [
      'After a hard night, what would a gentle morning look like?',
      'What could wait for another day?',
      'Who would you like to hear from?',
    ],
  },
];
