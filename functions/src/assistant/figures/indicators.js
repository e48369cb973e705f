import { indicatorsFor } from '@satlight/core/candles';
import { ema as exponentialAverage } from '@satlight/core/indicators';
import { followQuote } from '@satlight/core/liveCandles';
import { percentChange } from '@satlight/core/quote';

import { unlessMissing } from '../marketView.js';
import { capitalise, listOf, sentences } from '../prose.js';
import { aboveOrBelow, bold, format, INTERVAL_NAMES } from '../wording.js';

const OVERBOUGHT = 70;
const OVERSOLD = 30;
const LOOK_BACK = 7;

/** A range that gives each interval a few dozen candles. Readings are the same in every range. */
const RANGES = { '1h': '1D', '4h': '1W', '1d': '1M', '1w': '1Y' };
const CANDLE_NAMES = { '1h': 'hour', '4h': 'candle', '1d': 'day', '1w': 'week' };

async function candlesOf(market, interval) {
  const reads = [
    market.read('candles', interval, RANGES[interval]),
    unlessMissing(market.read('quote')),
  ];
  return followQuote(...(await Promise.all(reads)));
}

const chartCard = (name, interval, value, series) => ({
  label: `${name} · ${INTERVAL_NAMES[interval]}`,
  value,
  series: [...series],
  screen: 'markets',
});

function rsiZone(value) {
  if (value > OVERBOUGHT)
    return [
      'overbought, above the 70 line',
      'That is high: over 70 means the price has risen fast.',
    ];
  if (value < OVERSOLD)
    return [
      'oversold, below the 30 line',
      'That is low: under 30 means the price has fallen fast.',
    ];
  return [
    'neutral: neither overbought (above 70) nor oversold (below 30)',
    'That is neither high nor low. People call it high above 70 and low under 30.',
  ];
}

export async function rsi(market, { interval = '1d' }) {
  const series = indicatorsFor(await candlesOf(market, interval)).rsi;
  const [now, before] = [series.at(-1), series.at(-1 - LOOK_BACK)];
  const [value, earlier] = [now, before].map((one) => format.number(one, { decimals: 1 }));
  const [zone, plainZone] = rsiZone(now);
  const name = INTERVAL_NAMES[interval];
  const change = `It was ${earlier} seven ${CANDLE_NAMES[interval]}s ago.`;

  return {
    beginner: `The ${name} [RSI](topic:rsi) reads ${bold(format.number(now))} out of 100. ${plainZone}`,
    intermediate: `The ${name} [RSI](topic:rsi) is ${bold(value)}, which is ${zone}. ${change}`,
    advanced: `${capitalise(name)} [RSI(14)](topic:rsi) is ${bold(value)} on the open candle, which is ${zone}. ${change}`,
    claims: {
      high: now > OVERBOUGHT,
      low: now < OVERSOLD,
      rising: now > before,
      falling: now < before,
    },
    card: chartCard('RSI 14', interval, value, series),
    measure: now,
    beginnerValue: format.number(now),
  };
}

export async function macd(market, { interval = '1d' }) {
  const { macd: line, signal, histogram } = indicatorsFor(await candlesOf(market, interval));
  const signed = (series, decimals) =>
    format.number(market.convert(series.at(-1)), { decimals, signed: true });
  const isAbove = histogram.at(-1) > 0;
  const side = isAbove ? 'above' : 'below';
  const name = INTERVAL_NAMES[interval];
  const sinceCross = histogram.toReversed().findIndex((bar) => bar > 0 !== isAbove);
  const gap = Math.abs(histogram.at(-1)) > Math.abs(histogram.at(-2)) ? 'widening' : 'narrowing';
  const reading = (decimals) =>
    `is ${bold(signed(line, decimals))}, ${side} its signal line at ${signed(signal, decimals)}. The histogram is ${signed(histogram, decimals)} and ${gap}.`;

  return {
    beginner: `The ${name} [MACD](topic:macd) reads ${bold(signed(line, 0))}, ${side} its slower signal line. That means the recent push has been ${isAbove ? 'upward' : 'downward'}.`,
    intermediate: `The ${name} [MACD](topic:macd) ${reading(0)} Traders read that as ${isAbove ? 'bullish' : 'bearish'} momentum.`,
    advanced: sentences(
      `${capitalise(name)} [MACD(12,26,9)](topic:macd) ${reading(1)}`,
      sinceCross > 0 && `This is candle ${sinceCross} since it crossed ${side}.`,
    ),
    claims: { rising: isAbove, falling: !isAbove, above: isAbove, below: !isAbove },
    card: chartCard('MACD', interval, signed(line, 0), line),
  };
}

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
