const COURSE = '/courses/bitcoin-basics';
const LESSON = `${COURSE}/why-21-million`;
const CANDLES = /^Bitcoin, \d+ daily candles/;

const failing = (what) => `Couldn’t load ${what}`;

/**
 * For each file in app/: a `url` where its name is not one, text that it `shows`, the label of a
 * `chart` that it draws, and what it says instead when it has `failed` to reach the server.
 */
export const ROUTES = {
  '(tabs)/index': {
    url: '/',
    shows: /^Live · \d exchanges$/,
    chart: /^Bitcoin over 1W/,
    failed: failing('the price'),
  },
  '(tabs)/markets': {
    shows: /^Median of \d exchanges/,
    chart: CANDLES,
    failed: failing('the chart'),
  },
  '(tabs)/assistant': { shows: 'Beginner · built-in engine' },
  ask: { shows: 'Beginner · built-in engine' },
  '(tabs)/learn': { shows: /^\d+ due today$/, failed: failing('the courses') },
  '(tabs)/portfolio': { shows: '0.401 BTC', chart: /Now worth \$\d/, failed: failing('the price') },
  '+not-found': { url: '/nowhere', shows: 'Nothing in this orbit' },
  'alerts/index': { url: '/alerts', shows: 'Stop checking the price' },
  'alerts/new': { shows: /^The latest price is \$[\d,]+$/, failed: 'Bitcoin reaches my price' },
  brief: { shows: 'Most covered', chart: /^Bitcoin from /, failed: failing('your brief') },
  chart: { shows: /^RSI 14 \d/, chart: CANDLES, failed: failing('the chart') },
  compare: { shows: /^Gold [+-]?\d/, chart: /^Change since/, failed: failing('the comparison') },
  'courses/[courseId]/index': {
    url: COURSE,
    shows: 'See your summary',
    failed: failing('this course'),
  },
  'courses/[courseId]/[lessonId]/index': {
    url: LESSON,
    shows: 'Why only 21 million?',
    failed: failing('this lesson'),
  },
  'courses/[courseId]/[lessonId]/quiz': {
    url: '/courses/first-wallet/who-holds-the-keys/quiz',
    shows: '1 of 5',
    failed: failing('this lesson'),
  },
  'course-test/[courseId]': {
    url: '/course-test/bitcoin-basics',
    shows: 'Start the test',
    failed: failing('this course'),
  },
  'cycles/index': {
    shows: 'Where we are',
    chart: /days after each halving/,
    failed: failing('the cycle figures'),
  },
  'cycles/[id]': {
    url: '/cycles/mvrv',
    shows: /^The average coin is worth/,
    chart: /^History since 2015/,
    failed: failing('the cycle figures'),
  },
  fees: {
    shows: 'Pick your wait',
    chart: /^Fees over the last month/,
    failed: failing('the fees'),
  },
  etf: { shows: /^IBIT · /, chart: /^Daily net flows/, failed: failing('the ETF figures') },
  'finished/[courseId]': {
    url: '/finished/bitcoin-basics',
    shows: 'What you covered',
    failed: failing('this course'),
  },
  gains: { shows: 'Sold 0.1 BTC', failed: failing('past prices') },
  'holdings/index': { shows: 'El Salvador', failed: failing('the holdings') },
  'holdings/[id]': {
    url: '/holdings/strategy',
    shows: /^\d+ known balances$/,
    chart: /^Holdings, from/,
    failed: failing('the holdings'),
  },
  'holdings/compare': { shows: /^Strategy and \d+ more$/, failed: failing('the holdings') },
  import: { shows: 'Bring in your history' },
  mastery: { shows: 'Practise what’s weak', failed: failing('the courses') },
  'news/index': { shows: / · .+ ago$/, failed: failing('the news') },
  'news/[id]': {
    url: '/news/LATEST',
    shows: /^(127\.0\.0\.1|localhost)$/,
    failed: failing('the story'),
  },
  'on-chain': {
    shows: /\d EH\/s$/,
    chart: /^Hash rate, /,
    failed: failing('the on-chain figures'),
  },
  onboarding: { freshInstall: true, shows: 'Bitcoin, made clear' },
  path: { shows: 'I was given some', failed: failing('the courses') },
  paywall: { shows: 'Your subscription is active.' },
  places: { shows: 'Trezor' },
  placement: { shows: 'Start the check', failed: failing('the questions') },
  plan: {
    shows: '1 buy · 0.001 BTC',
    chart: /would be worth \$\d/,
    failed: failing('past prices'),
  },
  'practice/index': { shows: 'Tamper with a chain' },
  'practice/[kind]': {
    url: '/practice/mystery-year',
    shows: 'Hold a month',
    chart: /^Your \$1,000 is now/,
    failed: failing('past prices'),
  },
  privacy: { shows: /^The server keeps your alerts and their inbox/ },
  progress: {
    shows: 'Finished courses',
    chart: /^[12] active day/,
    failed: failing('the courses'),
  },
  review: { shows: /^Review · /, failed: failing('your review') },
  search: { shows: /^\d{2,} terms$/, failed: failing('the glossary') },
  sentiment: {
    shows: /^Low \d+ · High \d+$/,
    chart: /^Sentiment over/,
    failed: failing('the sentiment'),
  },
  settings: { shows: 'Back up to a file' },
  'sign-in': { shows: 'Email address', failed: failing('sign-in') },
  sources: { shows: 'Kraken', failed: failing('the data sources') },
  terms: { shows: 'Education, not advice' },
  transaction: { shows: 'Current price', failed: 'Price per BTC' },
  'what-if': {
    shows: 'What you really did',
    chart: /^Gain since.*Gold.*S&P/,
    failed: failing('the price'),
  },
};
