import { indicatorsFor } from '@satlight/core/candles';

import { capitalise, sentences } from '../../content/prose.js';
import { bold, format, INTERVAL_NAMES } from '../wording.js';
import { CANDLE_NAMES, candlesOf, chartCard } from './chart.js';

const OVERBOUGHT = 70;
const OVERSOLD = 30;
const LOOK_BACK = 7;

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
