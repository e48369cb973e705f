import { issuedAt } from '@satlight/core/halving';
import { percentChange } from '@satlight/core/quote';

import { valuesOf } from '../language/amounts.js';
import { bold, exactly, format, moveName, percentText } from '../wording.js';
import { sumsKind } from './sums.js';

const SMALLEST_MARKET_CAP = 1e10;

/** A small number with no currency is more likely a length, as in "the 20d". */
const isASumOfMoney = ({ unit, value }) =>
  unit === 'money' ? value > 0 : ['price', 'bare'].includes(unit) && value >= 100;

const givenIn = (question, says) => ({
  prices: question.amounts.filter(isASumOfMoney).map(({ value }) => value),
  percent:
    valuesOf(question, 'percent')[0] ??
    ((says('doubles') && 100) || (says('halves') && 50) || undefined),
  secondPercent: valuesOf(question, 'percent')[1],
  coins: question.amounts.find(({ unit, isImplied }) => unit === 'btc' && !isImplied)?.value,
  isFall: says('fall'),
  isRise: says('rise'),
  fallsFirst: says('fallsFirst'),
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
    topicId: 'drawdown',
    note: 'compounding',
    fits: ({ percent, secondPercent, isFall, isRise }, says) =>
      percent && secondPercent && (isFall || isRise) && says('inTurn'),
    write(
      { percent, secondPercent, isFall, isRise, fallsFirst, prices: [start = 100] },
      { money },
    ) {
      const falls = isFall && isRise ? [fallsFirst, !fallsFirst] : [isFall, isFall];
      const moves = [percent, secondPercent].map((size, at) => (falls[at] ? -size : size));
      const end = moves.reduce((value, move) => value * Math.max(0, 1 + move / 100), start);
      const [first, second] = moves.map(
        (move) => `${percentText(Math.abs(move))} ${moveName(move)}`,
      );
      const change = percentChange(start, end);
      return `A ${first} and then a ${second} turn ${money(start)} into ${bold(money(end, {}))}, a ${moveName(change)} of ${percentText(Math.abs(change))}.`;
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
      const price = prices[0] ?? (await market.price());
      const move = isFall ? -percent : percent;
      const holding = coins === 1 ? '' : ` (${exactly(coins)} BTC at ${market.money(price)})`;
      return `A ${exactly(percent)}% ${moveName(move)} from ${market.money(coins * price)}${holding} gives ${bold(market.money(coins * price * (1 + move / 100)))}.`;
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
  {
    topicId: 'position-sizing',
    note: 'noForecast',
    fits: ({ percent, prices }, says) => percent && prices.length === 1 && says('partOf'),
    write: ({ percent, prices: [whole] }, { money }) =>
      `${exactly(percent)}% of ${money(whole)} is ${bold(money((whole * percent) / 100))}.`,
  },
]);
