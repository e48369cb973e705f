import { issuedAt } from '@satlight/core/halving';
import { percentChange } from '@satlight/core/quote';

import { valuesOf } from '../language/amounts.js';
import { bold, exactly, format } from '../wording.js';
import { sumsKind } from './sums.js';

const SMALLEST_MARKET_CAP = 1e10;

const percentText = (percent) => `${format.number(percent, { maxDecimals: 1 })}%`;

const moveName = (percent) => (percent < 0 ? 'fall' : 'rise');

const givenIn = (question, says) => ({
  prices: valuesOf(question, 'price', 'money', 'bare').filter((value) => value >= 100),
  percent:
    valuesOf(question, 'percent')[0] ??
    ((says('doubles') && 100) || (says('halves') && 50) || undefined),
  times: valuesOf(question, 'times')[0],
  coins: question.amounts.find(({ unit, isImplied }) => unit === 'btc' && !isImplied)?.value,
  isShort: says('short'),
  isFall: says('fall'),
});

export const priceSum = sumsKind('priceSum', givenIn, [
  {
    topicId: 'profit-and-loss',
    note: 'noForecast',
    fits: ({ coins, prices }, says) => coins && prices.length === 1 && says('neededPrice'),
    write: ({ coins, prices: [goal] }, { money }) =>
      `${exactly(coins)} BTC is worth ${money(goal)} at a price of ${bold(money(goal / coins))}.`,
  },
  {
    topicId: 'liquidation',
    note: 'liquidation',
    fits: ({ times }, says) => times >= 1 && says('liquidation'),
    async write({ times, prices, isShort }, market) {
      const entry = prices[0] ?? (await market.price());
      const move = (isShort ? 100 : -100) / times;
      return `A ${exactly(times)}x ${isShort ? 'short' : 'long'} is wiped out by a ${moveName(move)} of about ${bold(percentText(Math.abs(move)))}. From ${market.money(entry)}, that is ${bold(market.money(entry * (1 + move / 100)))}.`;
    },
  },
  {
    topicId: 'drawdown',
    note: 'recovery',
    fits: ({ percent }, says) => percent < 100 && says('recovery'),
    write: ({ percent }) =>
      `It takes a rise of ${bold(percentText(percentChange(100 - percent, 100)))} to make up a fall of ${exactly(percent)}%.`,
  },
  {
    topicId: 'market-cap',
    note: 'noForecast',
    fits: ({ prices }, says) => prices.length > 0 && says('marketCap'),
    async write({ prices: [price], coins }, market) {
      const issued = coins ?? issuedAt((await market.read('halving')).blockHeight);
      if (price >= SMALLEST_MARKET_CAP) {
        return `A market cap of ${market.largeMoney(price)} means a price of ${bold(market.money(price / issued))}, on ${format.number(issued)} BTC.`;
      }
      return `At ${market.money(price)} a coin, the market cap would be ${bold(market.largeMoney(price * issued))}, on ${format.number(issued)} BTC.`;
    },
  },
  {
    topicId: 'volatility',
    note: 'noForecast',
    fits: ({ percent }, says) =>
      percent && says('result') && (says('fall') ? percent <= 100 : says('rise')),
    async write({ percent, prices, isFall, coins = 1 }, market) {
      const from = coins * (prices[0] ?? (await market.price()));
      const move = isFall ? -percent : percent;
      return `A ${exactly(percent)}% ${moveName(move)} from ${market.money(from)} gives ${bold(market.money(from * (1 + move / 100)))}.`;
    },
  },
  {
    topicId: 'volatility',
    note: 'noForecast',
    fits: ({ prices, coins }, says) => prices.length > 0 && !coins && says('distance'),
    async write({ prices }, market) {
      const [from, to] = prices.length > 1 ? prices : [await market.price(), prices[0]];
      const move = percentChange(from, to);
      return `From ${market.money(from)} to ${market.money(to)} is a ${moveName(move)} of ${bold(percentText(Math.abs(move)))}, or ${market.money(Math.abs(to - from))}.`;
    },
  },
]);
