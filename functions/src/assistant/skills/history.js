import { HISTORY_START } from '@satlight/core/candles';
import { btcToSats, satsToBtc } from '@satlight/core/money';
import { percentChange } from '@satlight/core/quote';
import { inputsSchema, SUMS } from '@satlight/core/sumCards';
import { DAY_MS, shiftDate, utcDate } from '@satlight/core/time';
import { z } from 'zod';

import { extremeOf, MissingFigure, unlessMissing } from '../marketView.js';
import { FORMATS, worded } from '../wording.js';
import { sumSkills } from './sums.js';

const { day: dayName, month: monthName } = FORMATS;

export const PERIOD = {
  from: z.iso.date().optional().describe('The first day, or the only one'),
  to: z.iso.date().optional().describe('The last day'),
};
const UNFINISHED = 'That day has not ended in world time (UTC), so its figures can still change.';
const EXTREME = { extreme: z.enum(['high', 'low']).optional() };

/** "on 12 March 2020", "in March 2020", "in 2020" or "from … to …". */
function periodName(from, to) {
  if (from === to) return `on ${dayName(from)}`;
  const isWhole = (length, opening) =>
    from.slice(0, length) === to.slice(0, length) &&
    [from, shiftDate(to, 1)].every((date) => date.endsWith(opening));
  if (isWhole(4, '-01-01')) return `in ${from.slice(0, 4)}`;
  return isWhole(7, '-01') ? `in ${monthName(from)}` : `from ${dayName(from)} to ${dayName(to)}`;
}

/** Where some candles opened and closed, with their low and high. */
export function summaryOf(candles) {
  const { l: low, t: lowDate } = extremeOf(candles, 'l');
  const { h: high, t: highDate } = extremeOf(candles, 'h');
  return { open: candles[0].o, close: candles.at(-1).c, low, lowDate, high, highDate };
}

export const beforeHistory = () => worded('history.beforeHistory', { start: HISTORY_START });

/**
 * A skill that works on a period's daily candles, each at the exchange rate of its own day.
 * With no last day, the period is one day unless the skill `runsOn` to today.
 */
function overPeriod({ inputs = {}, options, missing, runsOn, answer, ...skill }) {
  const lacking = (args) => (args.from || args.extreme ? missing?.(args) : 'from');
  return {
    ...skill,
    inputs,
    args: inputsSchema(inputs).extend({ ...PERIOD, ...options }),
    missing: lacking,
    async run(args, market) {
      if (lacking(args))
        return worded('sums.ask', { what: inputs[lacking(args)]?.label ?? 'The date' });
      const first = Date.parse(args.from ?? HISTORY_START);
      const last = Date.parse(args.to) || (runsOn || !args.from ? market.nowMs : first);
      const { items } = await market.read('candles', '1d', 'ALL');
      if (first > items.at(-1).t) throw new MissingFigure('price for that date');
      const candles = await market.inCurrency(items.filter(({ t }) => t >= first && t <= last));
      if (candles.length === 0) return beforeHistory();
      if (first + DAY_MS > market.nowMs) market.caveats.add(UNFINISHED);
      const when = periodName(utcDate(candles[0].t), utcDate(candles.at(-1).t));
      return answer({ ...args, when }, candles, market);
    },
  };
}

export const pastPrice = overPeriod({
  name: 'pastPrice',
  description: 'The price on a past day, or over a period with its high and low.',
  options: EXTREME,
  async answer({ extreme, when }, candles, market) {
    const side = extreme?.[0];
    const peak = side ? extremeOf(candles, side) : candles.at(-1);
    const byClose = side && extremeOf(candles, side, 'c');
    const [then, now] = [peak[side ?? 'c'], await unlessMissing(market.price())];
    const facts = {
      ...summaryOf(candles),
      ...(side
        ? { extreme, date: peak.t, close: byClose.c, closeDate: byClose.t }
        : { isDay: candles.length === 1, isPeriod: candles.length > 1 }),
      when,
      then,
      now,
      gap: percentChange(then, now),
    };
    return worded('history.pastPrice', facts, market);
  },
});

/** A past purchase is the profit sum with the price looked up, so it has that sum's card. */
async function sincePurchase(name, trade, facts, market, price) {
  const profit = sumSkills.find((skill) => skill.name === 'profit');
  const result = await profit.run({ trades: [{ type: 'buy', ...trade }], price }, market);
  return result.facts.outcome
    ? { ...worded(`history.${name}`, { ...result.facts, ...facts }, market), card: result.card }
    : result;
}

const { btc, money } = SUMS.convert.inputs;

export const pastPurchase = overPeriod({
  name: 'pastPurchase',
  description: 'What one purchase on a past day, or at the average of a period, is worth now.',
  inputs: { btc, money },
  options: { ...EXTREME, soldOn: z.iso.date().optional().describe('If not today') },
  async answer({ extreme, when, to, soldOn, ...size }, candles, market) {
    const side = extreme?.[0];
    // A period that runs up to today is how long the coins were held, not when they were bought.
    const days = side
      ? [extremeOf(candles, side)]
      : candles.slice(0, to >= utcDate(market.nowMs) ? 1 : undefined);
    const price = days.reduce((sum, candle) => sum + candle[side ?? 'c'], 0) / days.length;
    const which =
      days.length > 1
        ? `the average close ${when}`
        : `the ${extreme ?? 'close'} on ${dayName(days[0].t)}`;
    const trade = { btc: size.btc, money: size.money, price: Number(price.toFixed(2)) };
    const { items } = await market.read('candles', '1d', 'ALL');
    const [end] = await market.inCurrency(items.filter(({ t }) => t === Date.parse(soldOn)));
    const facts = { which, until: end && ` on ${dayName(end.t)}` };
    return sincePurchase('pastPurchase', trade, facts, market, end && Number(end.c.toFixed(2)));
  },
});

const dayOfMonth = (time) => new Date(time).getUTCDate();
const BUY_DAYS = {
  day: () => true,
  week: (_candle, at) => at % 7 === 0,
  fortnight: (_candle, at) => at % 14 === 0,
  // As in the plan, a date that a month lacks falls on its last day.
  month: ({ t }, _at, [first]) =>
    dayOfMonth(t) === dayOfMonth(first.t) ||
    (dayOfMonth(t) < dayOfMonth(first.t) && dayOfMonth(t + DAY_MS) === 1),
};

export const pastRegularBuying = overPeriod({
  name: 'pastRegularBuying',
  description: 'What regular buys between two past days are worth now.',
  inputs: { amount: SUMS.regularBuying.inputs.amount, every: SUMS.regularBuying.inputs.every },
  runsOn: true,
  missing: ({ amount }) => (amount ? undefined : 'amount'),
  answer({ amount, every, when }, candles, market) {
    const days = candles.filter(BUY_DAYS[every]);
    const bought = days.reduce((sum, { c }) => sum + btcToSats(amount / c), 0);
    const trade = { btc: satsToBtc(bought), money: amount * days.length };
    const facts = { when, every, amount, buys: days.length };
    return sincePurchase('pastRegularBuying', trade, facts, market);
  },
});
