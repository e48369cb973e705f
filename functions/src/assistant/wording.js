import { createFormat } from '@satlight/core/format';
import { LEVELS } from '@satlight/core/levels';
import { MAX_SUPPLY_BTC } from '@satlight/core/money';
import { printAmount } from '@satlight/core/sumCards';
import Mustache from 'mustache';

import { oncePerKey } from '../cache/derive.js';
import { capitalise } from '../content/prose.js';
import { wordingsOf } from '../content/wordings.js';

/** Answers are in English, so their numbers are too, whatever the phone's region. */
export const format = createFormat('en-US');

function inUtc(options) {
  const formatter = oncePerKey(
    () => new Intl.DateTimeFormat('en-GB', { ...options, timeZone: 'UTC' }),
  );
  return (time) => formatter().format(new Date(time));
}

const MAGNITUDES = { K: ' thousand', M: ' million', B: ' billion', T: ' trillion' };

const upOrDown = (decimals) => (percent) =>
  `${percent < 0 ? 'down' : 'up'} ${format.percent(Math.abs(percent), { decimals })}`;

/** How a wording can print a fact, as in `{{high | money}}`. Money is in the market's currency. */
export const FORMATS = {
  number: (value) => format.number(value),
  tenths: (value) => format.number(value, { decimals: 1 }),
  exact: (value) => format.number(value, { maxDecimals: 8 }),
  signed: (value) => format.number(value, { signed: true }),
  /** Three significant digits, for a beginner: 516,340 is "516,000". */
  rough: (value) => format.number(Number(value.toPrecision(3)), { maxDecimals: 2 }),
  sats: (value) => format.sats(value),
  feeRate: (value) => `${format.number(value, { maxDecimals: 2 })} sat/vB`,
  flow: (btc) => `net ${btc < 0 ? 'outflow' : 'inflow'} of ${format.number(Math.abs(btc))} BTC`,
  ofSupply: (btc) => format.percent((100 * btc) / MAX_SUPPLY_BTC),
  exactOfSupply: (btc) => format.percent((100 * btc) / MAX_SUPPLY_BTC, { decimals: 2 }),
  percent: (value) => format.percent(value),
  move: upOrDown(1),
  exactMove: upOrDown(2),
  gap: (percent) => `${format.percent(Math.abs(percent))} ${percent < 0 ? 'below' : 'above'}`,
  money: (value, market) => printAmount({ unit: 'money', value }, format, market.printedCurrency()),
  exactMoney: (value, market) => format.money(value, market.printedCurrency(), { decimals: 2 }),
  /** "$1.42 trillion", which also reads well aloud. */
  largeMoney: (value, market) =>
    format
      .compact(value, { currency: market.printedCurrency() })
      .replace(/[KMBT]$/, (letter) => MAGNITUDES[letter]),
  day: inUtc({ dateStyle: 'long' }),
  month: inUtc({ month: 'long', year: 'numeric' }),
  time: inUtc({ dateStyle: 'long', timeStyle: 'short' }),
  capital: capitalise,
};

/** For the wording that the Cycles and Fees screens share with the assistant. */
export const printersOf = (market) => ({
  format,
  date: FORMATS.day,
  money: (usd) => format.money(market.convert(usd), market.printedCurrency()),
});

export const FORMAT_TAG = /(?<=\{\{)(\w+) \| (\w+)/g;

/** The facts that are known, also in rows, each with an entry for every tag that formats it. */
function withFormats(facts, tags, market) {
  const view = {};
  for (const [name, value] of Object.entries(facts)) {
    if (Array.isArray(value)) view[name] = value.map((row) => withFormats(row, tags, market));
    // As text, a figure of zero still opens its section.
    else if (typeof value === 'number') view[name] = Number.isFinite(value) && String(value);
    else view[name] = value;
  }
  for (const [tag, name, how] of tags) {
    if (view[name]) view[tag] = FORMATS[how](facts[name], market);
  }
  return view;
}

export const atEachLevel = (textAt) =>
  Object.fromEntries(LEVELS.map((level) => [level, textAt(level)]));

/**
 * A skill's result, from an entry of content/wordings such as `sums.convert`: its `facts`, and as
 * `say` the entry's three texts with those filled in. A figure's entry also words its card.
 */
export function worded(path, given = {}, market) {
  const [file, name] = path.split('.');
  const { topic, alone, followUps, card, ...templates } = wordingsOf(file)[name];
  const tags = [...JSON.stringify([templates, card]).matchAll(FORMAT_TAG)];
  const facts = withFormats(given, tags, market);
  const fill = (template) =>
    Mustache.render(template, facts, {}, { escape: String })
      .replace(/ +(?=[ \n])/g, '')
      .trim();
  return {
    facts,
    say: atEachLevel((level) => fill(templates[level])),
    topicId: topic,
    withPassage: !alone,
    followUps,
    ...(card && { figures: [{ ...card, label: fill(card.label), value: fill(card.value) }] }),
  };
}

const SPARKLINE_POINTS = 60;

/** A series thinned to a sparkline that still ends on the newest value. */
export function sparkline(series = []) {
  const values = [...series].filter(Number.isFinite);
  const step = Math.ceil(values.length / SPARKLINE_POINTS);
  const points = values.filter((_, at) => (values.length - 1 - at) % step === 0);
  return points.map((value) => Number(value.toPrecision(6)));
}
