import { measuringInterval, RANGE_DAYS, RANGES } from '@satlight/core/candles';
import { compareBetween, compareOver, inCurrency } from '@satlight/core/comparison';
import { percentChange } from '@satlight/core/quote';
import { valueOn } from '@satlight/core/series';
import { daysBetween, shiftDate, utcDate } from '@satlight/core/time';
import { z } from 'zod';

import { capitalise } from '../../content/prose.js';
import { dayName, figureCard, format, upOrDown, worded } from '../wording.js';
import { beforeHistory, PERIOD, summaryOf } from './history.js';

const TOPICS = {
  gold: 'bitcoin-and-gold',
  silver: 'bitcoin-and-gold',
  sp500: 'bitcoin-and-stocks',
  nasdaq: 'bitcoin-and-stocks',
  oil: 'bitcoin-price',
  ether: 'ethereum',
};

const returnCard = (label, percent, series, screen) =>
  figureCard({
    kind: 'return',
    label,
    value: format.percent(percent, { signed: true }),
    series,
    screen,
  });

/** A range as Markets measures it, so that the two give the same figures. */
export const chart = {
  name: 'chart',
  args: z.object({ range: z.enum(RANGES) }),
  async run({ range }, market) {
    const candles = await market.inCurrency(
      (await market.chart(measuringInterval(range), range)).items,
    );
    const [change, start] = [percentChange(candles[0].o, candles.at(-1).c), dayName(candles[0].t)];
    const card = returnCard(
      `Bitcoin from ${start}`,
      change,
      candles.map(({ c }) => c),
      'markets',
    );
    return {
      ...worded('history.chart', { ...summaryOf(candles, market), start, move: upOrDown(change) }),
      figures: [card],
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
    if (range && ids.length === 0)
      return {
        ...(await chart.run({ range }, market)),
        topicId: 'bitcoin-price',
        withPassage: false,
      };

    const inDollars = await Promise.all(['bitcoin', ...ids].map((id) => market.read('asset', id)));
    const rates = market.currency !== 'USD' && (await market.read('rateHistory', market.currency));
    const assets = inDollars.map((asset) => (rates ? inCurrency(asset, rates) : asset));
    // A return over a period starts from the close before it.
    const { start, end, lines } =
      (range ? compareOver(assets, range) : compareBetween(assets, shiftDate(from, -1), to)) ?? {};
    if (!lines) return beforeHistory();

    const facts = lines.map(({ name, returnPct, worstFallPct }, at) => {
      const [first, last] = [start, end].map((date) => market.money(valueOn(assets[at], date)));
      const named =
        assets[at].unit === 'index points'
          ? `the ${name}`
          : name.replace(/^\w/, (letter) => letter.toLowerCase());
      return {
        name: named,
        Name: capitalise(named),
        returnPct,
        move: upOrDown(returnPct),
        worstFall: format.percent(-worstFallPct),
        first,
        last,
      };
    });
    const best = ids.length > 0 && facts.toSorted((a, b) => b.returnPct - a.returnPct)[0].Name;
    return {
      ...worded('history.returns', {
        lines: facts,
        best,
        start: dayName(start),
        end: dayName(end),
        currency: market.currency,
      }),
      topicId: TOPICS[ids[0]] ?? 'bitcoin-price',
      figures: lines.map(({ name, returnPct, values }) =>
        returnCard(`${name} from ${dayName(start)}`, returnPct, values, 'compare'),
      ),
    };
  },
};
