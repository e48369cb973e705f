const exercise = (kind, fields) => ({
  kind,
  id: kind,
  prompt: `Try this ${kind} exercise.`,
  explanation: `That is how ${kind} works.`,
  ...fields,
});

const item = (text, group) => ({ text, group, why: `${text}: ${group}.` });

/** One exercise of each kind, with the controls that solve it and the verdict that they earn. */
export const EXERCISES = [
  {
    exercise: exercise('predict', { right: 'Ten minutes', wrong: ['Five minutes'] }),
    presses: [['radio', 'Five minutes']],
    verdict: 'Here’s what happens',
  },
  {
    exercise: exercise('order', { steps: ['Write the words', 'Test them', 'Add savings'] }),
    presses: ['Test them', 'Write the words', 'Test them', 'Add savings'],
    verdict: 'Done, after 1 slip',
  },
  {
    exercise: exercise('sort', {
      groups: ['Share', 'Hide'],
      items: [
        item('An address', 'Share'),
        item('A phrase', 'Hide'),
        item('A key', 'Hide'),
        item('A PIN', 'Hide'),
      ],
    }),
    presses: ['Hide', 'Hide', 'Hide', 'Hide'],
    verdict: '3 of 4 right',
  },
  {
    exercise: exercise('match', {
      pairs: [
        { left: 'Private key', right: 'Approves a payment' },
        { left: 'Address', right: 'Says where to pay' },
        { left: 'Recovery phrase', right: 'Rebuilds a wallet' },
      ],
    }),
    presses: ['Approves a payment', 'Says where to pay', 'Rebuilds a wallet'],
    verdict: 'All right, first time',
  },
  {
    exercise: exercise('estimate', {
      min: 100,
      max: 100_000,
      step: 'log',
      answer: 450,
      close: [400, 500],
      suffix: ' BTC',
    }),
    presses: ['Raise: Your guess', 'Raise: Your guess', 'Check'],
    verdict: 'Close enough: 450 BTC',
  },
  {
    exercise: exercise('chart', {
      diagram: {
        kind: 'line',
        caption: 'Made-up prices.',
        labels: ['Then', 'Now'],
        series: [{ name: 'Price', values: [5, 1, 3, 4, 6, 5] }],
      },
      right: [1, 1],
      hint: 'Look lower.',
    }),
    presses: ['Later point', 'Check', 'Later point', 'Check'],
    verdict: 'That’s the place',
  },
  {
    exercise: exercise('flags', {
      sender: 'Wallet Support',
      parts: [
        { text: 'Hello.' },
        { text: 'You have 30 minutes.', flag: 'A deadline.' },
        { text: 'Send your words.', flag: 'A secret.' },
        { text: 'Thank you.' },
      ],
    }),
    presses: ['Hello.', 'You have 30 minutes.', 'Send your words.'],
    verdict: 'You found 2 of 2, with 1 false alarm',
  },
  {
    exercise: exercise('story', {
      scenes: {
        start: { text: 'A stranger calls.', choices: { Listen: 'asked', 'Hang up': 'safe' } },
        asked: { text: 'He wants a code.', choices: { 'Read it out': 'lost', Refuse: 'safe' } },
        lost: { text: 'The money is gone.', end: 'bad' },
        safe: { text: 'Nothing happens.', end: 'good' },
      },
    }),
    presses: ['Listen', 'Read it out'],
    verdict: 'That ended badly',
  },
].map(({ presses, ...rest }) => ({
  ...rest,
  presses: presses.map((press) => (Array.isArray(press) ? press : ['button', press])),
}));
