export const relationships = [
  {
    id: 'relationships-01',
    title: 'Someone I can lean on',
    suggestedMin: 3,
    prompts: [
      'Who is easy to be around, or once was? What is it about them?',
      'When did you last feel really listened to?',
      'What would you like them to know about how you are now?',
    ],
  },
  {
    id: 'relationships-02',
    title: 'What I have not said',
    suggestedMin: 3,
    prompts: [
      'Who have you been talking to in your head lately?',
      'Say it here, as if they were listening. It does not have to come out neatly.',
      'Now that you have heard it aloud, which part matters most to you?',
    ],
  },
  {
    id: 'relationships-03',
    title: 'A conversation that stayed with me',
    suggestedMin: 3,
    prompts: [
      'Which conversation are you still thinking about? Tell it as you remember it.',
      'What were you hoping they would understand?',
      'How did you feel as it ended, and how do you feel about it now?',
    ],
  },
  {
    id: 'relationships-04',
    title: 'Yes, no and not now',
    suggestedMin: 2,
    prompts: [
      'What have you said yes to lately that you were glad of?',
      'Was there a time when you wanted to say no, or not now?',
      'If it comes up again, which words would sound like you? Try them out here.',
    ],
  },
  {
    id: 'relationships-05',
    title: 'Company and quiet',
    suggestedMin: 2,
    prompts: [
      'Who have you seen or heard from this week? A neighbour, a stranger or a pet counts.',
      'What has your time alone been like?',
      'What kind of company, or quiet, would suit you in the next few days?',
    ],
  },
  {
    id: 'relationships-06',
    title: 'A kindness I noticed',
    suggestedMin: 1,
    prompts: [
      'Tell the story of a small kindness: one you were shown, one you gave or one you only saw.',
      'What do you want to remember about it?',
    ],
  },
];
