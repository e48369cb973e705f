import { satsToBtc } from '@satlight/core/money';
import { provenMark, readNumber } from '@satlight/core/numbers';
import { yearsIn } from '@satlight/core/sumCards';
import path from 'node:path';
import { z } from 'zod';

import { CONTENT_DIR, readYaml } from '../../content/files.js';

const MOST_AMOUNTS = 24;
/** The all-time high as an amount. Its figure is looked up only if a sum has a use for it. */
const RECORD = { isRecord: true, unit: 'money', count: 1e5, value: 1e5, grouped: 1e5 };

const { counts, parts, sizes, idioms } = readYaml(
  path.join(CONTENT_DIR, 'assistant', 'numbers.yaml'),
  z.record(z.string(), z.record(z.string(), z.number().or(z.string()))),
);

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
const [COUNT, PART, SIZE] = [counts, parts, sizes].map(anyOf);
const NUMBER = new RegExp(
  String.raw`(?<![\d.,/])(?:(?:(?<whole>\d+) )?(?<over>\d{1,2})/(?<under>[1-9]\d{0,2}|1000)(?:th|rd)?(?![\d/])` +
    String.raw`|(?<digits>[1-9]\d{0,2}(?:[ '’]\d{3})+(?:[.,]\d+)?(?!\d)|\d+(?:[.,]\d+)*|(?<![a-z])\.\d+))(?: ?(?<size>${SIZE})\b)?` +
    String.raw`|\b(?<words>(?:(?:an? )?(?:${PART}|hundred|grand|thousand|million|billion|trillion)|${COUNT}|an?(?= (?:whole |full )?(?:btc|bitcoin|coin|year|month|week|day|hour|dollar|euro|pound|sat|satoshi|cent)\b))(?:[ -](?:and )?(?:an? )?(?:${COUNT}|${PART}s?|${SIZE})\b){0,8})\b` +
    String.raw`|\b(?<record>all[ -]time high|ath|(?:record|old|previous) (?:high|peak|top)|the (?:exact |very )?(?:top|peak))\b(?! (?:(?:at|of|is|was) )?[$€£]?\d)`,
  'g',
);
const DENIED = /(not|instead of|rather than) [$€£]?$/;
const IDIOM = new RegExp(`\\b${anyOf(idioms)}\\b`, 'g');

/** "two and a half thousand", "three quarters" or "half a million". */
function spokenValue(phrase) {
  let [total, group, previous] = [0, 0];
  for (const word of phrase.split(/[ -]/)) {
    const part = parts[word.replace(/s$/, '')];
    if (counts[word]) group += counts[word];
    else if (part) group = counts[previous] ? group / part : group + 1 / part;
    else if (word === 'hundred') group = (group || 1) * 100;
    else if (sizes[word]) [total, group] = [total + (group || 1) * sizes[word], 0];
    previous = word;
  }
  return total + group || 1;
}

function valueOf({ whole = 0, over, under, digits, size, words }, mark) {
  if (words) return spokenValue(words);
  return (
    (digits ? Number(readNumber(digits, mark)) : Number(whole) + over / under) * (sizes[size] ?? 1)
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
    .replace(IDIOM, (idiom) => idioms[idiom]);

function currencyAround(before, after, currencies) {
  const sign = before.match(/(?:\b[a-z]{1,2})?\$ ?$|[€£¥₹] ?$|\b[a-z]{3} ?$/)?.[0].trim();
  const [, first, second] = after.match(/^ ?([$€£¥₹](?!\d)|[a-z]+)(?: ([a-z]+))?/) ?? [];
  return [`${first} ${second}`, first, sign, sign?.endsWith('$') && '$']
    .map((name) => currencies.get(name))
    .find(Boolean);
}

/** "60k a coin" and "10 a week" are each one amount, and "not 0.5" is none. */
function isNoAmount({ index, groups }, text, last, currencies) {
  const gap = last && text.slice(last.end, index);
  const isRate = /^an?$/.test(groups.words) && (gap === ' ' || currencies.has(gap?.trim()));
  return isRate || index < last?.end || DENIED.test(text.slice(Math.max(0, index - 13), index));
}

/**
 * A number with its place, and its `unit` and `currency` if it names them. `mark`, the locale's
 * decimal mark, decides "1.500" for coins. Money and sats never have three decimals, so for them
 * that is `grouped`: fifteen hundred.
 */
function amountAt({ 0: written, index: start, groups }, text, currencies, mark) {
  const stop = start + written.length;
  if (groups.record) return { start, end: stop, ...RECORD };
  // "Half a year" is a time, but "10 a year" is not.
  const link = (groups.digits ? /^ of (an?|one)\b/ : /^ (of )?(an?|one)\b/).exec(
    text.slice(stop, stop + 8),
  );
  const next = stop + (link && (groups.digits || valueOf(groups) < 1) ? link[0].length : 0);
  const [before, after] = [text.slice(Math.max(0, start - 6), start), text.slice(next, stop + 30)];
  // "500 of bitcoin" is an amount of money.
  const isMoney = /[$€£¥₹]$/.test(before) || (/^ of b/.test(after) && valueOf(groups) >= 10);
  const named = !isMoney && UNITS.find(({ pattern }) => pattern.test(after));
  const isUnclear = groups.digits?.includes('.') && !groups.size && !provenMark(groups.digits);
  const [count, grouped] = [valueOf(groups, mark), valueOf(groups, isUnclear ? ',' : '.')];
  const amount = { start, count, isPart: Boolean(groups.words || groups.over) && count < 1 };
  if (named) {
    const value = named.scale(named.scale === satsToBtc ? grouped : count);
    const end = next + named.pattern.exec(after)[0].length;
    return { ...amount, end, unit: named.unit, value, grouped: value };
  }
  const currency = currencyAround(before, after, currencies);
  const unit = (currency && 'money') || (before.endsWith('₿') ? 'btc' : undefined);
  return { ...amount, end: stop, unit, currency, value: count, grouped };
}

/** The amounts in a text that went through `plainly`. */
export function amountsIn(text, currencies, mark = '.') {
  const amounts = [];
  for (const match of text.matchAll(NUMBER)) {
    if (isNoAmount(match, text, amounts.at(-1), currencies)) continue;
    const amount = amountAt(match, text, currencies, mark);
    if (amount.count > 0 && amounts.push(amount) === MOST_AMOUNTS) break;
  }
  return amounts;
}
