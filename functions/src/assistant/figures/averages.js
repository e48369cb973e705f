import { ema as exponentialAverage } from '@satlight/core/indicators';
import { percentChange } from '@satlight/core/quote';

import { capitalise, listOf, sentences } from '../../content/prose.js';
import { aboveOrBelow, bold, INTERVAL_NAMES } from '../wording.js';
import { CANDLE_NAMES, candlesOf, chartCard } from './chart.js';

const simpleAverage = (closes, length) =>
  closes.map((_, at) =>
    at + 1 < length ? NaN : closes.slice(at + 1 - length, at + 1).reduce((a, b) => a + b) / length,
  );

function movingAverages({ name, topic, usualLengths, averageOf }) {
  return async (market, { interval = '1d', lengths = usualLengths }) => {
    const [{ items, warmUp }, now] = await Promise.all([
      candlesOf(market, interval),
      market.price(),
    ]);
    const closes = [...warmUp, ...items.map(({ c }) => c)];
    const averages = lengths.map((length) => {
      const series = averageOf(closes, length).slice(-items.length);
      const amount = market.convert(series.at(-1));
      return { length, series, amount, value: market.money(amount) };
    });

    const [first, second] = averages;
    const values = (word) =>
      capitalise(
        listOf(
          averages.map(
            ({ length, value }) =>
              `the ${length}-${CANDLE_NAMES[interval]} ${word} is ${bold(value)}`,
          ),
        ),
      );
    const distances = (decimals) =>
      `At ${market.money(now)}, the price is ${listOf(averages.map(({ length, amount }) => `${aboveOrBelow(percentChange(amount, now), { decimals })} ${second ? `the ${length}` : 'it'}`))}.`;
    const reading = (decimals) =>
      sentences(
        `${values(`[${name}](topic:${topic})`)}, on ${INTERVAL_NAMES[interval]} candles.`,
        distances(decimals),
        second &&
          `The ${first.length} is ${first.amount > second.amount ? 'above' : 'below'} the ${second.length}.`,
      );

    return {
      beginner: `${values(`[average price](topic:${topic})`)}. ${distances(1)}`,
      intermediate: reading(1),
      advanced: reading(2),
      claims: second ? {} : { above: now > first.amount, below: now < first.amount },
      card: chartCard(`${name} ${first.length}`, interval, first.value, first.series),
    };
  };
}

export const ema = movingAverages({
  name: 'EMA',
  topic: 'ema',
  usualLengths: [20, 50],
  averageOf: exponentialAverage,
});

export const sma = movingAverages({
  name: 'SMA',
  topic: 'simple-moving-average',
  usualLengths: [50, 200],
  averageOf: simpleAverage,
});
