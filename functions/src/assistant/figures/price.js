import { issuedAt } from '@satlight/core/halving';
import { percentChange } from '@satlight/core/quote';
import { utcDate } from '@satlight/core/time';

import { unlessMissing } from '../marketView.js';
import { listOf, sentences } from '../../content/prose.js';
import { aboveOrBelow, bold, dayName, format, upOrDown } from '../wording.js';

const closesOf = ({ items }) => items.map(({ c }) => c);

export async function price(market) {
  const [quote, month] = await Promise.all([
    market.read('quote'),
    unlessMissing(market.read('candles', '1d', '1M')),
  ]);
  const { priceUsd, change24hPct, sources } = quote;
  const value = market.money(market.convert(priceUsd));
  const closes = month ? closesOf(month) : [];
  const week =
    closes.length > 7 &&
    `Over the past week it is ${upOrDown(percentChange(closes.at(-8), priceUsd))}.`;
  const exact = market.money(market.convert(priceUsd), { decimals: 2 });

  return {
    beginner: `One bitcoin costs ${bold(value)} right now. That is ${upOrDown(change24hPct)} in the last 24 hours.`,
    intermediate: sentences(
      `Bitcoin is at ${bold(value)}, ${upOrDown(change24hPct)} in 24 hours.`,
      week,
    ),
    advanced: sentences(
      `Spot is ${bold(exact)}, ${upOrDown(change24hPct, { decimals: 2 })} over 24 hours, as the median of ${listOf(sources)}.`,
      week,
    ),
    measure: market.convert(priceUsd),
    claims: { rising: change24hPct > 0, falling: change24hPct < 0 },
    card: { label: 'Bitcoin price', value, series: closes, screen: 'markets' },
  };
}

export async function marketCap(market) {
  const [now, { blockHeight }] = await Promise.all([market.price(), market.read('halving')]);
  const issued = issuedAt(blockHeight);
  const value = market.largeMoney(now * issued);
  const sum = `Market cap is ${bold(value)}: ${format.number(issued)} BTC issued × ${market.money(now)}.`;

  return {
    beginner: `All the bitcoin in the world is worth about ${bold(value)} at today's price of ${market.money(now)}.`,
    intermediate: sum,
    advanced: sum,
    card: { label: 'Market cap', value, screen: 'markets' },
  };
}

export async function allTimeHigh(market) {
  const [{ items }, now] = await Promise.all([market.read('candles', '1d', 'ALL'), market.price()]);
  const peak = items.reduce((highest, candle) => (candle.h > highest.h ? candle : highest));
  const high = await market.convertOn(utcDate(peak.t), peak.h);
  const value = market.money(high);
  const today = `At ${market.money(now)}, the price is ${aboveOrBelow(percentChange(high, now))} that.`;
  const record = `The all-time high is ${bold(value)}, an intraday price set on ${dayName(peak.t)}.`;
  const climb =
    now < high && `Regaining it takes a rise of ${format.percent(percentChange(now, high))}.`;

  return {
    beginner: `The highest price so far is ${bold(value)}, on ${dayName(peak.t)}. ${today}`,
    intermediate: sentences(record, today),
    advanced: sentences(record, today, climb),
    card: {
      label: 'All-time high',
      value,
      series: closesOf({ items: items.slice(-1461) }),
      screen: 'markets',
    },
  };
}
