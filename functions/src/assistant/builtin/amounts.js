import { satsToBtc } from '@satlight/core/money';
import { provenMark, readNumber } from '@satlight/core/numbers';
import { yearsIn } from '@satlight/core/sumCards';

const MOST_AMOUNTS = 24;
/** The all-time high as an amount. Its figure is looked up only if a sum has a use for it. */
const RECORD = { isRecord: true, unit: 'money', count: 1e5, value: 1e5, grouped: 1e5 };

const UNITS_WORDS =
  'one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen';
const TENS_WORDS = 'twenty thirty forty fifty sixty seventy eighty ninety';
const COUNTS = Object.fromEntries([
  ...UNITS_WORDS.split(' ').map((word, at) => [word, at + 1]),
  ...TENS_WORDS.split(' ').map((word, at) => [word, 10 * (at + 2)]),
]);
const PARTS = {
  half: 1 / 2,
  third: 1 / 3,
  quarter: 1 / 4,
  fifth: 1 / 5,
  tenth: 1 / 10,
  hundredth: 1 / 100,
  thousandth: 1 / 1000,
};
const SIZES = {
  hundred: 1e2,
  k: 1e3,
  grand: 1e3,
  thousand: 1e3,
  lakh: 1e5,
  m: 1e6,
  mil: 1e6,
  million: 1e6,
  crore: 1e7,
  b: 1e9,
  bn: 1e9,
  billion: 1e9,
  t: 1e12,
  trillion: 1e12,
};
const IDIOMS = {
  double: '2x',
  doubled: '2x',
  triple: '3x',
  tripled: '3x',
  quadruple: '4x',
  'christmas day': '25 december',
  'christmas eve': '24 december',
  'new years day': '1 january',
  "new year's day": '1 january',
  'new years eve': '31 december',
  "new year's eve": '31 december',
  millionaire: '1 million',
  wholecoiner: '1 btc',
  'whole coiner': '1 btc',
  'a fiver': '£5',
  'a tenner': '£10',
  'a decade': '10 years',
  'every 2 weeks': 'fortnightly',
  'every two weeks': 'fortnightly',
};

/** What can follow a number: its pattern, its unit, and how its value becomes that unit. */
const UNITS = [
  [/(sat(oshi)?s?|s) ?(\/|per|a)? ?(v?bytes?|vb|b|virtual bytes?)/, 'feeRate'],
  [/vb|v?bytes?|virtual bytes?/, 'vbytes'],
  [/wu|weight units?/, 'vbytes', (weight) => Math.ceil(weight / 4)],
  [/sat(oshi)?s?/, 'btc', satsToBtc],
  [/mbtc|millibitcoins?/, 'btc', (value) => value / 1000],
  [/(of )?(whole |full )?(btc|xbt|bit ?coins?|coins?|₿)/, 'btc'],
  [/%|per ?cent|pct/, 'percent'],
  [/bps|basis points?/, 'percent', (value) => value / 100],
  [/x|×|times/, 'times'],
  [/cents?|pence/, 'money', (value) => value / 100],
  ...Object.entries({
    year: /(years?|yrs?)|y/,
    month: /months?|mos?/,
    week: /weeks?|wks?/,
    day: /days?|d/,
    hour: /hours?|hrs?|h/,
    minute: /min(ute)?s?/,
  }).map(([name, pattern]) => [pattern, 'years', (length) => yearsIn(length, name)]),
].map(([pattern, unit, scale = (value) => value]) => ({
  pattern: new RegExp(`^[ -]?(?:${pattern.source})(?![a-z])`),
  unit,
  scale,
}));

const anyOf = (table) =>
  `(?:${Object.keys(table)
    .sort((a, b) => b.length - a.length)
    .join('|')})`;
const [COUNT, PART, SIZE] = [COUNTS, PARTS, SIZES].map(anyOf);
const NUMBER = new RegExp(
  String.raw`(?<![\d.,/])(?:(?:(?<whole>\d+) )?(?<over>\d{1,2})/(?<under>[1-9]\d{0,2}|1000)(?:th|rd)?(?![\d/])` +
    String.raw`|(?<digits>[1-9]\d{0,2}(?:[ '’]\d{3})+(?:[.,]\d+)?(?!\d)|\d+(?:[.,]\d+)*|(?<![a-z])\.\d+))(?: ?(?<size>${SIZE})\b)?` +
    String.raw`|\b(?<words>(?:(?:an? )?(?:${PART}|hundred|grand|thousand|million|billion|trillion)|${COUNT}|an?(?= (?:whole |full )?(?:btc|bitcoin|coin|year|month|week|day|hour|dollar|euro|pound|sat|satoshi|cent)\b))(?:[ -](?:and )?(?:an? )?(?:${COUNT}|${PART}s?|${SIZE})\b){0,8})\b` +
    String.raw`|\b(?<record>all[ -]time high|ath|(?:record|old|previous) (?:high|peak|top)|the (?:exact |very )?(?:top|peak))\b(?! (?:(?:at|of|is|was) )?[$€£]?\d)`,
  'g',
);
const IDIOM = new RegExp(`\\b${anyOf(IDIOMS)}\\b`, 'g');

/** "two and a half thousand", "three quarters" or "half a million". */
function spokenValue(phrase) {
  let [total, group, previous] = [0, 0];
  for (const word of phrase.split(/[ -]/)) {
    const part = PARTS[word.replace(/s$/, '')];
    if (COUNTS[word]) group += COUNTS[word];
    else if (part) group = COUNTS[previous] ? group * part : group + part;
    else if (word === 'hundred') group = (group || 1) * 100;
    else if (SIZES[word]) [total, group] = [total + (group || 1) * SIZES[word], 0];
    previous = word;
  }
  return total + group || 1;
}

function valueOf({ whole = 0, over, under, digits, size, words }, mark) {
  if (words) return spokenValue(words);
  return (
    (digits ? Number(readNumber(digits, mark)) : Number(whole) + over / under) * (SIZES[size] ?? 1)
  );
}

/** Lower case, with "1½" as "1 1/2" and "double" as "2x". */
export const plainly = (text) =>
  text
    .replace(/(?<=\d)(?=[¼-¾⅐-⅞])/g, ' ')
    .normalize('NFKC')
    .toLowerCase()
    .replaceAll('⁄', '/')
    .replace(/\s+/g, ' ')
    .replace(/(?<=\d) and a half\b/g, '.5')
    .replace(IDIOM, (idiom) => IDIOMS[idiom]);

function currencyAround(before, after, currencies) {
  const sign = before.match(/(?:\b[a-z]{1,2})?\$ ?$|[€£¥₹] ?$|\b[a-z]{3} ?$/)?.[0].trim();
  const [, first, second] = after.match(/^ ?([$€£¥₹](?!\d)|[a-z]+)(?: ([a-z]+))?/) ?? [];
  return [`${first} ${second}`, first, sign, sign?.endsWith('$') && '$']
    .map((name) => currencies.get(name))
    .find(Boolean);
}

/**
 * The numbers in a text that went through `plainly`, each with its place, and its `unit` and
 * `currency` if it names them. `mark`, the locale's decimal mark, decides "1.500" for coins. Money
 * and sats never have three decimals, so for them that is `grouped`: fifteen hundred.
 */
export function amountsIn(text, currencies, mark = '.') {
  const amounts = [];
  for (const { 0: written, index: start, groups } of text.matchAll(NUMBER)) {
    const end = start + written.length;
    if (amounts.length === MOST_AMOUNTS) break;
    if (start < amounts.at(-1)?.end) continue;
    // "60k a coin" and "10 a week" are each one amount, and "not 0.5" is none.
    const gap = amounts.length > 0 && text.slice(amounts.at(-1).end, start);
    if (/^an?$/.test(groups.words) && (gap === ' ' || currencies.has(gap && gap.trim()))) continue;
    if (/(not|instead of|rather than) [$€£]?$/.test(text.slice(Math.max(0, start - 13), start)))
      continue;
    if (groups.record) {
      amounts.push({ start, end, ...RECORD });
      continue;
    }
    // "Half a year" is a time, but "10 a year" is not.
    const link = (groups.digits ? /^ of (an?|one)\b/ : /^ (of )?(an?|one)\b/).exec(
      text.slice(end, end + 8),
    );
    const skipped = link && (groups.digits || valueOf(groups) < 1) ? link[0].length : 0;
    const [before, after] = [
      text.slice(Math.max(0, start - 6), start),
      text.slice(end + skipped, end + 30),
    ];
    // "500 of bitcoin" is an amount of money.
    const isMoney = /[$€£¥₹]$/.test(before) || (/^ of b/.test(after) && valueOf(groups) >= 10);
    const named = !isMoney && UNITS.find(({ pattern }) => pattern.test(after));
    const currency = !named && currencyAround(before, after, currencies);
    const unit =
      named?.unit ?? ((currency && 'money') || (before.endsWith('₿') && 'btc') || undefined);
    const isUnclear = groups.digits && !groups.size && !provenMark(groups.digits);
    const [count, grouped] = [mark, isUnclear && groups.digits.includes('.') ? ',' : '.'].map(
      (one) => valueOf(groups, one),
    );
    if (!(count > 0)) continue;
    const value = named ? named.scale(named.scale === satsToBtc ? grouped : count) : count;
    const isPart = Boolean(groups.words || groups.over) && count < 1;
    amounts.push({
      start,
      end: named ? end + skipped + named.pattern.exec(after)[0].length : end,
      unit,
      currency,
      count,
      value,
      grouped: named ? value : grouped,
      isPart,
    });
  }
  return amounts;
}
