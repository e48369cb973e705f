const task = (taskId) => ({ taskId });

/** Each answer to "What brings you to Bitcoin?", as lesson ids and things to do in the app. */
export const PATHS = {
  given: [
    'money-without-a-bank',
    'counting-in-sats',
    task('record'),
    'what-a-wallet-holds',
    'who-holds-the-keys',
    'back-up-your-recovery-phrase',
    'the-shape-of-a-scam',
    task('practice-send'),
    'selling-and-keeping-records',
  ],
  buying: [
    'money-without-a-bank',
    'where-the-price-comes-from',
    task('mystery-year'),
    'could-you-sit-through-a-fall',
    'the-shape-of-a-scam',
    'choosing-where-to-buy',
    'what-a-purchase-really-costs',
    task('widget'),
    'who-holds-the-keys',
    task('plan'),
  ],
  holding: [
    'who-holds-the-keys',
    'back-up-your-recovery-phrase',
    task('record'),
    'knowing-your-average-cost',
    'coins-and-change',
    task('practice-send'),
    'a-fresh-address-each-time',
    'records-worth-keeping',
    task('backup'),
    'passing-it-on',
  ],
  trading: [
    'reading-a-candle',
    task('order-book'),
    'momentum-with-rsi',
    task('chart'),
    'putting-a-signal-to-the-test',
    'the-arithmetic-of-losses',
    'sizing-from-the-loss',
    'liquidation-cascades',
    task('widget'),
    'what-counts-as-a-sale',
  ],
  curious: [
    'money-without-a-bank',
    'what-money-is-for',
    'a-chain-of-blocks',
    task('mine-block'),
    'why-21-million',
    task('ask'),
    'from-pizza-to-a-price',
    'bubble-ponzi-or-neither',
    task('holders'),
  ],
};

/** Where the learner stands on a path. A lesson that has been retired or locked drops out of it. */
export function pathStanding(id, { openLessons }, tasksDone) {
  const steps = PATHS[id].flatMap((step) => {
    if (step.taskId) return { ...step, done: tasksDone.includes(step.taskId) };
    const lesson = openLessons.find((each) => each.id === step);
    return lesson ? { lesson, done: lesson.status === 'passed' } : [];
  });
  const done = steps.filter((step) => step.done).length;
  const next = steps.find((step) => !step.done);
  return { id, steps, done, next, percent: (100 * done) / steps.length };
}
