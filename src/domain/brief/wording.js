import { feeRateText, paymentCostText } from '@satlight/core/feeWording';
import { percentChange } from '@satlight/core/quote';
import { DAY_MS, HOUR_MS } from '@satlight/core/time';

import { LARGE, SMALL, UNUSUAL } from './changes.js';

const count = (number, unit) => `${number} ${unit}${number === 1 ? '' : 's'}`;

const lengthText = (ms) =>
  ms < 1.5 * DAY_MS
    ? count(Math.round(ms / HOUR_MS), 'hour')
    : count(Math.round(ms / DAY_MS), 'day');

function plainSize(weight) {
  if (weight >= UNUSUAL) return 'much more than usual';
  if (weight >= LARGE) return 'more than usual';
  return weight >= SMALL ? 'about as much as usual' : 'less than usual';
}

// Each kind of change gives `[title, text]` for each level. None says why anything happened.
const WORDINGS = {
  move({ from, to, pct, up, low, high, weight, usual, pastDays }, { format, price, length }) {
    const size = format.percent(Math.abs(pct));
    const ifRanked = (text) => (usual === null ? '' : text);
    return {
      beginner: [
        `Bitcoin went ${up ? 'up' : 'down'} ${size}`,
        `One bitcoin cost ${price(from)} and now costs ${price(to)}.${ifRanked(` For ${length}, it moved ${plainSize(weight)}.`)}`,
      ],
      intermediate: [
        `Bitcoin ${up ? 'rose' : 'fell'} ${size} to ${price(to)}`,
        `It traded between ${price(low)} and ${price(high)}.${ifRanked(` A typical move in ${length} has lately been ${format.percent(usual)}.`)}`,
      ],
      advanced: [
        `BTC ${format.percent(pct, { signed: true })} in a ${format.percent(percentChange(low, high))} range`,
        `Last ${price(to)}, ${format.percent(-percentChange(high, to))} off the high.${ifRanked(` The absolute return exceeds ${weight}% of equal windows in the prior ${pastDays} days (median ${format.percent(usual)}).`)}`,
      ],
    };
  },

  round: ({ usd, up }, { price, distance }) => ({
    beginner: [
      `The price is now ${up ? 'over' : 'under'} ${price(usd)}`,
      'Round numbers make headlines. They say nothing about what comes next.',
    ],
    intermediate: [
      `It crossed ${up ? 'above' : 'below'} ${price(usd)}`,
      'Traders watch round prices, and the same one is often crossed several times.',
    ],
    advanced: [
      `Break ${up ? 'above' : 'below'} ${price(usd)}`,
      `Spot is ${distance(usd)} the level.`,
    ],
  }),

  average: ({ days, usd, up }, { price, distance }) => ({
    beginner: [
      `The price is ${up ? 'above' : 'below'} its recent average`,
      `Over the last ${days} days, one bitcoin cost ${price(usd)} on average. The price was ${up ? 'below' : 'above'} its average before.`,
    ],
    intermediate: [
      `It moved ${up ? 'above' : 'below'} its ${days}-day average`,
      `That line, now ${price(usd)}, is a common gauge of the trend.`,
    ],
    advanced: [
      `${days}-day SMA ${up ? 'reclaimed' : 'lost'}`,
      `Spot is ${distance(usd)} the average of closed days, ${price(usd)}.`,
    ],
  }),

  // The record is the dollar's: another currency may have had its own on another day.
  record: ({ usd }, { dollars, distance }) => ({
    beginner: [
      'Bitcoin passed its old record',
      `Until now, no day had ended above ${dollars(usd)}. Prices can fall fast after a record too.`,
    ],
    intermediate: [
      'It broke its record daily close',
      `The highest close before this was ${dollars(usd)}.`,
    ],
    advanced: [
      'Through the prior ATH close',
      `Spot is ${distance(usd)} that close, ${dollars(usd)}.`,
    ],
  }),

  mood: ({ from, to, was, band, up }, { format }) => ({
    beginner: [
      `The market’s mood ${up ? 'warmed' : 'cooled'}`,
      `Our score of how keen buyers seem went from ${from} to ${to} out of 100. We call that ${band}.`,
    ],
    intermediate: [
      was === band
        ? `Sentiment ${up ? 'rose' : 'fell'} within ${band}`
        : `Sentiment turned ${band}`,
      `The score is ${to}, from ${from}${was === band ? '' : ` (${was})`}. It follows trend, momentum and volume.`,
    ],
    advanced: [
      `Sentiment ${format.number(to - from, { signed: true })} to ${to}`,
      `${was === band ? `Still ${band}` : `${was} to ${band}`} at the last daily close.`,
    ],
  }),

  etf({ btc, days, up, usual, weight }, { format }) {
    const size = format.number(Math.abs(btc));
    return {
      beginner: [
        `Money ${up ? 'went into' : 'left'} Bitcoin funds`,
        `Funds that hold bitcoin for investors ${up ? 'grew' : 'shrank'} by about ${size} coins. That is ${plainSize(weight)}.`,
      ],
      intermediate: [
        `ETFs ${up ? 'took in' : 'lost'} ${size} BTC`,
        `That is the net ${up ? 'inflow' : 'outflow'} over ${count(days, 'trading day')}. About ${format.number(usual)} BTC either way is typical.`,
      ],
      advanced: [
        `ETF net flow ${format.number(btc, { signed: true })} BTC`,
        `${count(days, 'session')}; larger in size than ${weight}% of earlier runs (median ${format.number(usual)} BTC).`,
      ],
    };
  },

  // The earlier rate is a whole day's median, which the user may never have seen.
  fees({ date, from, to, usual, up }, write) {
    const day = write.format.date(date, 'day');
    const rate = (satVb) => feeRateText(satVb, write.format);
    const cost = (satVb) => paymentCostText(satVb, write);
    return {
      beginner: [
        `Sending bitcoin costs ${up ? 'more' : 'less'}`,
        `A usual payment costs about ${cost(to)} now. Its typical cost on ${day} was ${cost(from)}.`,
      ],
      intermediate: [
        `Network fees ${up ? 'rose' : 'fell'} to ${rate(to)}`,
        `The median on ${day} was ${rate(from)}. Confirming in half an hour costs about ${cost(to)}.`,
      ],
      advanced: [
        `Three-block estimate ${up ? 'up' : 'down'} to ${rate(to)}`,
        `The starting day’s median was ${rate(from)}, and the 30-day median is ${rate(usual)}.`,
      ],
    };
  },

  quiet: ({ low, high, to }, { format, price }) => ({
    beginner: ['The price is about where it was', `One bitcoin still costs about ${price(to)}.`],
    intermediate: [
      `Bitcoin is little changed at ${price(to)}`,
      `It traded between ${price(low)} and ${price(high)}.`,
    ],
    advanced: [
      `BTC flat in a ${format.percent(percentChange(low, high))} range`,
      `Last ${price(to)}, ${format.percent(-percentChange(high, to))} off the high.`,
    ],
  }),
};

/** A brief's `lead` and its `others`, each a change with a `title` and a `text` at the level. */
export function wordBrief({ changes, move, start, end }, level, { format, money }) {
  const write = {
    format,
    money,
    priceUsd: move.to,
    price: (usd) => money(usd, { decimals: 0 }),
    dollars: (usd) => format.money(usd, 'USD', { decimals: 0 }),
    length: lengthText(end.at - start.at),
    distance: (usd) =>
      `${format.percent(Math.abs(percentChange(usd, move.to)))} ${move.to > usd ? 'above' : 'below'}`,
  };
  const told = changes.length > 0 ? changes : [{ ...move, kind: 'quiet', weight: 0 }];
  const [lead, ...others] = told.map((change) => {
    const [title, text] = WORDINGS[change.kind](change, write)[level];
    return { ...change, title, text, unusual: change.weight >= UNUSUAL };
  });
  return { lead, others };
}

/** The user's own gain or loss, whose `size` is already written out. */
export const ownChangeText = (up, size, level) =>
  ({
    beginner: `Your bitcoin ${up ? 'gained' : 'lost'} ${size} in value`,
    intermediate: `Your portfolio is ${up ? 'up' : 'down'} ${size}`,
    advanced: `Your P/L ${up ? '+' : '-'}${size}`,
  })[level];
