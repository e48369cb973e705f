import { percentChange } from '@satlight/core/quote';

import { bold, format, roughly } from '../wording.js';

const mean = (values) => values.reduce((sum, value) => sum + value, 0) / values.length;

function rangeOf(market, { items }) {
  const ends = [Math.min(...items.map(({ l }) => l)), Math.max(...items.map(({ h }) => h))];
  return ends.map((usd) => market.money(market.convert(usd)));
}

export async function range(market) {
  const [day, month, now] = await Promise.all([
    market.read('candles', '1h', '1D'),
    market.read('candles', '1d', '1M'),
    market.price(),
  ]);
  const [low, high] = rangeOf(market, day);
  const [monthLow, monthHigh] = rangeOf(market, month);
  const today = `In the last 24 hours the low was ${bold(low)} and the high ${bold(high)}. The price is now ${market.money(now)}.`;
  const withMonth = `${today} The 30-day range runs from ${monthLow} to ${monthHigh}.`;

  return {
    beginner: today,
    intermediate: withMonth,
    advanced: withMonth,
    card: {
      label: '24-hour high',
      value: high,
      series: day.items.map(({ c }) => c),
      screen: 'markets',
    },
  };
}

export async function volume(market) {
  const { items } = await market.read('candles', '1d', '1M');
  const volumes = items.slice(0, -1).map(({ v }) => v);
  const value = `${roughly(volumes.at(-1))} BTC`;
  const usual = `${roughly(mean(volumes))} BTC`;
  const reading = `Volume on the last full daily candle was ${bold(value)}, against a 30-day average of ${usual}, on the one exchange behind the chart.`;

  return {
    beginner: `About ${bold(value)} changed hands yesterday on the exchange behind our chart. A usual day this month saw ${usual}.`,
    intermediate: reading,
    advanced: reading,
    claims: { high: volumes.at(-1) > mean(volumes), low: volumes.at(-1) < mean(volumes) },
    card: { label: 'Volume · daily', value, series: volumes, screen: 'markets' },
  };
}

export async function volatility(market) {
  const { items } = await market.read('candles', '1d', '1M');
  const moves = items.slice(1).map(({ c }, day) => percentChange(items[day].c, c));
  const typical = format.percent(mean(moves.map(Math.abs)));
  const yearly = format.percent(Math.sqrt(365 * mean(moves.map((move) => move ** 2))));

  return {
    beginner: `Over the last month, the price has moved about ${bold(typical)} on an average day, up or down.`,
    intermediate: `The average daily move over the last 30 days is ${bold(typical)}, or ${yearly} as annualised volatility.`,
    advanced: `30-day realised volatility is ${bold(yearly)}, annualised over 365 days; the mean absolute daily move is ${typical}.`,
    card: { label: 'Average daily move', value: typical, series: moves, screen: 'markets' },
  };
}
