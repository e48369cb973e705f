import { measuringInterval, RANGE_DAYS, RANGES } from '@satlight/core/candles';
import { compareBetween, compareOver, inCurrency } from '@satlight/core/comparison';
import { percentChange } from '@satlight/core/quote';
import { valueOn } from '@satlight/core/series';
import { daysBetween, shiftDate, utcDate } from '@satlight/core/time';
import { z } from 'zod';

import { format, FORMATS, sparkline, worded } from '../wording.js';
import { beforeHistory, PERIOD, summaryOf } from './history.js';

const TOPICS = {
  gold: 'bitcoin-and-gold',
  silver: 'bitcoin-and-gold',
  sp500: 'bitcoin-and-stocks',
  nasdaq: 'bitcoin-and-stocks',
  oil: 'bitcoin-price',
  ether: 'ethereum',
};

const returnCard = ({ name, returnPct, values }, start, screen) => ({
  kind: 'return',
  label: `${name} from ${FORMATS.day(start)}`,
  value: format.percent(returnPct, { signed: true }),
  series: sparkline(values),
  screen,
});

const inASentence = ({ name, unit }) =>
  unit === 'index points' ? `the ${name}` : name.replace(/^\w/, (letter) => letter.toLowerCase());

/** A range as Markets measures it, so that the two give the same figures. */
export const chart = {
  name: 'chart',
  args: z.object({ range: z.enum(RANGES) }),
  async run({ range }, market) {
    const { items } = await market.chart(measuringInterval(range), range);
    const candles = await market.inCurrency(items);
    const [change, start] = [percentChange(candles[0].o, candles.at(-1).c), candles[0].t];
    const line = { name: 'Bitcoin', returnPct: change, values: candles.map(({ c }) => c) };
    return {
      ...worded('history.chart', { ...summaryOf(candles), start, change }, market),
      figures: [returnCard(line, start, 'markets')],
    };
  },
};

export const returns = {
  name: 'returns',
  description:
    'How bitcoin did over a period or a chart range, alone or beside other assets. A year by default.',
  args: z.object({
    ...PERIOD,
    range: z.enum(RANGES).optional(),
    assets: z
      .array(z.enum(Object.keys(TOPICS)))
      .max(3)
      .default([]),
  }),
  async run({ assets: ids, from, range: asked = '1Y', ...args }, market) {
    const today = utcDate(market.nowMs);
    const to = [args.to ?? today, today].sort()[0];
    const range = from
      ? to === today && RANGES.find((one) => RANGE_DAYS[one] === daysBetween(from, to) + 1)
      : asked;
    const topicId = TOPICS[ids[0]] ?? 'bitcoin-price';
    if (range && ids.length === 0)
      return { ...(await chart.run({ range }, market)), topicId, withPassage: false };

    const inDollars = await Promise.all(['bitcoin', ...ids].map((id) => market.read('asset', id)));
    const rates = market.currency !== 'USD' && (await market.read('rateHistory', market.currency));
    const assets = inDollars.map((asset) => (rates ? inCurrency(asset, rates) : asset));
    // A return over a period starts from the close before it.
    const { start, end, lines } =
      (range ? compareOver(assets, range) : compareBetween(assets, shiftDate(from, -1), to)) ?? {};
    if (!lines) return beforeHistory();

    const rows = lines.map(({ returnPct, worstFallPct }, at) => {
      const [first, last] = [start, end].map((date) => valueOn(assets[at], date));
      return { name: inASentence(assets[at]), returnPct, worstFall: -worstFallPct, first, last };
    });
    const best = ids.length > 0 && rows.toSorted((a, b) => b.returnPct - a.returnPct)[0].name;
    const facts = { lines: rows, best, start, end, currency: market.currency };
    const figures = lines.map((line) => returnCard(line, start, 'compare'));
    return { ...worded('history.returns', facts, market), topicId, figures };
  },
};
