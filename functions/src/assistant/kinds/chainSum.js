import { subsidyAt } from '@satlight/core/halving';
import { MAX_SUPPLY_BTC } from '@satlight/core/money';

import { BLOCKS_PER_DAY } from '../figures/schedule.js';
import { valuesOf } from '../language/amounts.js';
import { bold, exactly, format } from '../wording.js';
import { sumsKind } from './sums.js';

function durationOf(blocks) {
  const hours = (24 * blocks) / BLOCKS_PER_DAY;
  if (hours <= 2) return `${format.number(hours * 60)} minutes`;
  const [count, unit] = hours <= 48 ? [hours, 'hours'] : [hours / 24, 'days'];
  return `${format.number(count, { maxDecimals: 1 })} ${unit}`;
}

const givenIn = (question) => ({
  blocks: valuesOf(question, 'blocks')[0],
  coins: valuesOf(question, 'btc')[0],
});

export const chainSum = sumsKind('chainSum', givenIn, [
  {
    topicId: 'block-time',
    fits: ({ blocks }, says) => blocks > 1 && says('duration'),
    write: ({ blocks }) =>
      `${format.number(blocks)} blocks take about ${bold(durationOf(blocks))}, at 10 minutes each on average.`,
  },
  {
    topicId: 'supply-cap',
    fits: ({ coins }, says) => coins && says('share'),
    write: ({ coins }) =>
      `${exactly(coins)} BTC is ${bold(`${exactly(Number(((100 * coins) / MAX_SUPPLY_BTC).toPrecision(3)))}%`)} of the 21 million.`,
  },
  {
    topicId: 'block-reward',
    fits: (_given, says) => says('rewardWorth'),
    async write(_given, market) {
      const [{ blockHeight }, price] = await Promise.all([market.read('halving'), market.price()]);
      const subsidy = subsidyAt(blockHeight);
      return `One block's subsidy of ${exactly(subsidy)} BTC is worth ${bold(market.money(subsidy * price))} at today's ${market.money(price)}. A day's ${exactly(subsidy * BLOCKS_PER_DAY)} BTC comes to ${market.largeMoney(subsidy * BLOCKS_PER_DAY * price)}, before fees.`;
    },
  },
]);
