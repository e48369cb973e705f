import { BLOCK_MS, HALVING_INTERVAL, issuedAt, subsidyAt } from '@satlight/core/halving';
import { MAX_SUPPLY_BTC } from '@satlight/core/money';
import { DAY_MS } from '@satlight/core/time';

import { bold, dayName, exactly, format, monthName } from '../wording.js';

export const BLOCKS_PER_DAY = DAY_MS / BLOCK_MS;
const DIFFICULTY_PERIOD = 2016;

export async function blockHeight(market) {
  const { blockHeight: height, blocksLeft } = await market.read('halving');
  const value = format.number(height);
  const toRetarget = format.number(DIFFICULTY_PERIOD - (height % DIFFICULTY_PERIOD));

  return {
    beginner: `The newest [block](topic:block) is number ${bold(value)}.`,
    intermediate: `The [block height](topic:block-height) is ${bold(value)}, with ${format.number(blocksLeft)} blocks to the next halving.`,
    advanced: `The chain tip is at [height](topic:block-height) ${bold(value)}: ${toRetarget} blocks to the next difficulty adjustment and ${format.number(blocksLeft)} to the halving.`,
    card: { label: 'Block height', value, screen: 'onchain' },
  };
}

export async function retarget(market) {
  const { blockHeight: height } = await market.read('halving');
  const left = DIFFICULTY_PERIOD - (height % DIFFICULTY_PERIOD);
  const days = format.number(left / BLOCKS_PER_DAY, { decimals: 1 });
  const value = `${format.number(left)} blocks`;
  const reading = `The next [difficulty](topic:difficulty) adjustment is ${bold(value)} away, or about ${days} days`;
  const withHeight = `${reading}, at height ${format.number(height + left)}.`;

  return {
    beginner: `${reading}.`,
    intermediate: withHeight,
    advanced: withHeight,
    card: { label: 'Next difficulty adjustment', value, screen: 'onchain' },
  };
}

/** The next halving, or the one that comes `later` halvings after it. */
export async function halving(market, { later = 0 }) {
  const next = await market.read('halving');
  const height = next.blockHeight;
  const nextHeight = next.nextHeight + later * HALVING_INTERVAL;
  const blocksLeft = nextHeight - height;
  const estDate = Date.parse(next.estDate) + later * HALVING_INTERVAL * BLOCK_MS;
  const name = `${later ? 'That' : 'The next'} [halving](topic:halving)`;
  const days = `${format.number(Math.floor((estDate - market.nowMs) / DAY_MS))} days`;
  const left = `${format.number(blocksLeft)} blocks`;
  const cut = `from ${exactly(subsidyAt(nextHeight - 1))} to ${exactly(subsidyAt(nextHeight))} BTC`;
  const reading = `${name} is due around ${bold(dayName(estDate))}, in ${bold(left)} or about ${days}.`;

  return {
    beginner: `${name} should come in ${bold(monthName(estDate))}. That is ${left} away, or about ${days}. The new coins in each block will drop ${cut}.`,
    intermediate: `${reading} At block ${format.number(nextHeight)} the subsidy falls ${cut}.`,
    advanced: `${reading} That projects 10-minute blocks from height ${format.number(height)} to ${format.number(nextHeight)}, where the subsidy falls ${cut}.`,
    card: {
      label: later ? `Halving at ${format.number(nextHeight)}` : 'Next halving',
      value: days,
      screen: 'onchain',
    },
  };
}

export async function supply(market) {
  const { blockHeight: height } = await market.read('halving');
  const issued = issuedAt(height);
  const value = `${format.number(issued)} BTC`;
  const share = (decimals) => format.percent((100 * issued) / MAX_SUPPLY_BTC, { decimals });
  const rest = `About ${format.number(MAX_SUPPLY_BTC - issued)} remain, arriving at ${format.number(subsidyAt(height) * BLOCKS_PER_DAY)} a day.`;
  const millions = `${format.number(issued / 1e6, { decimals: 1 })} million`;

  return {
    beginner: `About ${bold(millions)} of the 21 million exist today, or ${share(0)}.`,
    intermediate: `${bold(value)} have been issued so far, ${share(1)} of the 21 million. ${rest}`,
    advanced: `Scheduled issuance at height ${format.number(height)} is ${bold(value)}, ${share(2)} of the 21 million. ${rest}`,
    card: { label: 'Issued so far', value, screen: 'onchain' },
  };
}
