import { subsidyAt } from '@satlight/core/halving';
import { MAX_SUPPLY_BTC } from '@satlight/core/money';

import { unlessMissing } from '../marketView.js';
import { listOf, sentences } from '../../content/prose.js';
import { bold, dayName, format, roughly } from '../wording.js';
import { BLOCKS_PER_DAY } from './schedule.js';

const TRADING_WEEK = 5;
const LARGEST_FUNDS = 3;

const coins = (btc, options) => `${format.number(btc, options)} BTC`;
const netFlow = (btc) => `net ${btc < 0 ? 'outflow' : 'inflow'} of ${coins(Math.abs(btc))}`;

export async function etfFlow(market) {
  const [etf, chain] = await Promise.all([
    market.read('etf'),
    unlessMissing(market.read('halving')),
  ]);
  const { date, netFlowBtc, netFlowUsd, flows, estimated } = etf;
  const series = flows.slice(-30).map((day) => day.netFlowBtc);
  const week = series.slice(-TRADING_WEEK).reduce((sum, btc) => sum + btc, 0);
  const worth = netFlowUsd && (await unlessMissing(market.convertOn(date, Math.abs(netFlowUsd))));
  const mined = chain && subsidyAt(chain.blockHeight) * BLOCKS_PER_DAY;
  const reading = sentences(
    `US spot ETFs had a ${bold(netFlow(netFlowBtc))}${worth ? ` (${market.largeMoney(worth)})` : ''} on ${dayName(date)}.`,
    mined &&
      `That is ${format.number(Math.abs(netFlowBtc) / mined, { decimals: 1 })} times daily issuance of about ${coins(mined)}.`,
    `The last five trading days add up to a ${netFlow(week)}.`,
  );

  return {
    beginner: `US bitcoin funds, called [ETFs](topic:spot-etf), ${netFlowBtc < 0 ? 'lost' : 'took in'} about ${bold(`${roughly(Math.abs(netFlowBtc))} BTC`)} on ${dayName(date)}. That is called a net ${netFlowBtc < 0 ? 'outflow' : 'inflow'}.`,
    intermediate: reading,
    advanced: sentences(reading, estimated && 'The BTC amounts are estimated from dollar flows.'),
    claims: { rising: netFlowBtc > 0, falling: netFlowBtc < 0 },
    card: {
      label: 'ETF net flow',
      value: coins(netFlowBtc, { signed: true }),
      series,
      screen: 'etf',
    },
  };
}

export async function etfHoldings(market) {
  const { totalBtc, funds, fundsDate } = await market.read('etf');
  const largest = funds.toSorted((a, b) => b.btc - a.btc).slice(0, LARGEST_FUNDS);
  const reading = (amountOf) =>
    sentences(
      `US spot [ETFs](topic:spot-etf) hold about ${bold(`${amountOf(totalBtc)} BTC`)}, or ${format.percent((100 * totalBtc) / MAX_SUPPLY_BTC)} of the 21 million.`,
      largest.length > 0 &&
        `As of ${dayName(fundsDate)} the largest were ${listOf(largest.map((fund) => `${fund.ticker} (${fund.issuer}) with ${amountOf(fund.btc)}`))}.`,
    );

  return {
    beginner: reading(roughly),
    intermediate: reading(format.number),
    advanced: reading(format.number),
    card: { label: 'Held by US spot ETFs', value: coins(totalBtc), screen: 'etf' },
  };
}
