import { HALVING_INTERVAL, subsidyAt } from '@satlight/core/halving';
import { MAX_SUPPLY_BTC } from '@satlight/core/money';

import { BLOCKS_PER_DAY } from '../figures/schedule.js';
import { valuesOf } from '../language/amounts.js';
import { daysIn } from '../language/question.js';
import { bold, exactly, format } from '../wording.js';
import { sumsKind } from './sums.js';

function durationOf(blocks) {
  const hours = (24 * blocks) / BLOCKS_PER_DAY;
  if (hours <= 2) return `${format.number(hours * 60)} minutes`;
  const [count, unit] = hours <= 48 ? [hours, 'hours'] : [hours / 24, 'days'];
  return `${format.number(count, { maxDecimals: 1 })} ${unit}`;
}

const fourDigits = (value) => exactly(Number(value.toPrecision(4)));

const heightNow = async (market) => (await market.read('halving')).blockHeight;

function givenIn(question) {
  const rates = valuesOf(question, 'exahashes');
  return {
    blocks: valuesOf(question, 'blocks')[0],
    days: daysIn(question),
    halvings: valuesOf(question, 'halvings')[0],
    height: valuesOf(question, 'bare', 'price')[0],
    coins: valuesOf(question, 'btc')[0],
    percent:
      rates.length === 2
        ? (100 * Math.min(...rates)) / Math.max(...rates)
        : valuesOf(question, 'percent')[0],
  };
}

export const chainSum = sumsKind('chainSum', givenIn, [
  {
    topicId: 'block-reward',
    fits: ({ blocks, days }, says) => (blocks > 1 || days) && says('issuance'),
    async write({ days, blocks = days * BLOCKS_PER_DAY }, market) {
      const subsidy = subsidyAt(await heightNow(market));
      return `${bold(`${exactly(blocks * subsidy)} BTC`)} are issued in ${format.number(blocks)} blocks, or about ${durationOf(blocks)}, at today's ${exactly(subsidy)} BTC a block.`;
    },
  },
  {
    topicId: 'block-time',
    fits: ({ blocks }, says) => blocks > 1 && says('duration'),
    write: ({ blocks }) =>
      `${format.number(blocks)} blocks take about ${bold(durationOf(blocks))}, at 10 minutes each on average.`,
  },
  {
    topicId: 'mining-pool',
    fits: ({ percent }, says) => percent <= 100 && says('minersShare'),
    async write({ percent, days = 1 }, market) {
      const subsidy = subsidyAt(await heightNow(market));
      const found = (percent * days * BLOCKS_PER_DAY) / 100;
      return `${fourDigits(percent)}% of the hash rate finds ${bold(`${fourDigits(found)} blocks`)} in ${durationOf(days * BLOCKS_PER_DAY)} on average, and earns ${bold(`${fourDigits(found * subsidy)} BTC`)} before fees, at today's subsidy.`;
    },
  },
  {
    topicId: 'block-time',
    fits: ({ days }, says) => days && says('blockCount'),
    write: ({ days }) =>
      `About ${bold(format.number(days * BLOCKS_PER_DAY))} blocks are found in ${durationOf(days * BLOCKS_PER_DAY)}, at 10 minutes each on average.`,
  },
  {
    topicId: 'block-reward',
    fits: ({ halvings }, says) => halvings && says('subsidy') && says('fromNow'),
    async write({ halvings }, market) {
      const height = await heightNow(market);
      return `The subsidy will be ${bold(`${exactly(subsidyAt(height + halvings * HALVING_INTERVAL))} BTC`)} a block by then, down from today's ${exactly(subsidyAt(height))}.`;
    },
  },
  {
    topicId: 'block-reward',
    fits: ({ height }, says) => height && says('subsidy') && says('atAHeight'),
    write: ({ height }) =>
      `The subsidy at block ${format.number(height)} is ${bold(`${exactly(subsidyAt(height))} BTC`)}.`,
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
      const [height, price] = await Promise.all([heightNow(market), market.price()]);
      const subsidy = subsidyAt(height);
      return `One block's subsidy of ${exactly(subsidy)} BTC is worth ${bold(market.money(subsidy * price))} at today's ${market.money(price)}. A day's ${exactly(subsidy * BLOCKS_PER_DAY)} BTC comes to ${market.largeMoney(subsidy * BLOCKS_PER_DAY * price)}, before fees.`;
    },
  },
]);
