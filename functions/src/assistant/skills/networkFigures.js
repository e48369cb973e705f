import { TYPICAL_PAYMENT_VBYTES, typicalFeeSats } from '@satlight/core/fees';
import { BLOCK_MS, issuedAt, subsidyAt } from '@satlight/core/halving';
import { MAX_SUPPLY_BTC, satsToBtc } from '@satlight/core/money';
import { percentChange } from '@satlight/core/quote';
import { lastDateOf } from '@satlight/core/series';
import { DAY_MS } from '@satlight/core/time';

import { listOf } from '../../content/prose.js';
import { unlessMissing } from '../marketView.js';
import { dayName, exactly, format, monthName, roughly, upOrDown } from '../wording.js';

const BLOCKS_A_DAY = DAY_MS / BLOCK_MS;
const DIFFICULTY_PERIOD = 2016;
const [QUIET_UP_TO_SAT_VB, BUSY_FROM_SAT_VB] = [5, 30];
const MONTH_DAYS = 30;

const card = (label, value, series, screen = 'onchain') => ({ label, value, series, screen });
const coins = (btc, options) => `${format.number(btc, options)} BTC`;
const shareOfSupply = (btc) => format.percent((100 * btc) / MAX_SUPPLY_BTC);
const toRetarget = (height) => DIFFICULTY_PERIOD - (height % DIFFICULTY_PERIOD);
const netFlow = (btc) => `net ${btc < 0 ? 'outflow' : 'inflow'} of ${coins(Math.abs(btc))}`;

function overAMonth(label, value, history) {
  const series = history?.values.slice(-MONTH_DAYS - 1) ?? [];
  const trend = series.length > MONTH_DAYS && upOrDown(percentChange(series[0], series.at(-1)));
  return { value, trend, card: card(label, value, series) };
}

/** The chain and the funds that hold its coins, in the form of marketFigures.js. */
export const NETWORK_FIGURES = {
  async hashRate(market) {
    const { hashRateEhs, hashRateHistory } = await market.onChain(
      'hashRateEhs',
      'hash rate',
      2 * DAY_MS,
    );
    return overAMonth('Hash rate', `${format.number(hashRateEhs)} EH/s`, hashRateHistory);
  },

  async activeAddresses(market) {
    const { activeAddresses: count, activeAddressHistory: history } = await market.onChain(
      'activeAddresses',
      'address count',
      2 * DAY_MS,
    );
    const date = history ? dayName(lastDateOf(history)) : 'the latest day counted';
    return {
      date,
      rough: roughly(count),
      ...overAMonth('Active addresses', format.number(count), history),
    };
  },

  async medianFee(market) {
    const [{ medianFeeSatVb: rate }, now] = await Promise.all([
      market.onChain('medianFeeSatVb', 'fee rate'),
      unlessMissing(market.price()),
    ]);
    const value = `${format.number(rate, { maxDecimals: 2 })} sat/vB`;
    const sats = typicalFeeSats(rate);
    return {
      value,
      size: TYPICAL_PAYMENT_VBYTES,
      cost: `${format.sats(sats)}${now ? `, or ${market.money(satsToBtc(sats) * now, {})}` : ''}`,
      state:
        (rate >= BUSY_FROM_SAT_VB && 'busy') ||
        (rate <= QUIET_UP_TO_SAT_VB && 'quiet') ||
        'neither quiet nor crowded',
      card: card('Median fee', value, [], 'fees'),
    };
  },

  async blockHeight(market) {
    const { blockHeight, blocksLeft } = await market.read('halving');
    const value = format.number(blockHeight);
    return {
      value,
      toHalving: format.number(blocksLeft),
      toRetarget: format.number(toRetarget(blockHeight)),
      card: card('Block height', value),
    };
  },

  async retarget(market) {
    const { blockHeight } = await market.read('halving');
    const left = toRetarget(blockHeight);
    const value = `${format.number(left)} blocks`;
    return {
      value,
      days: format.number(left / BLOCKS_A_DAY, { decimals: 1 }),
      height: format.number(blockHeight + left),
      card: card('Next difficulty adjustment', value),
    };
  },

  async halving(market) {
    const { blockHeight, nextHeight, blocksLeft, estDate } = await market.read('halving');
    const wait = `${format.number(Math.floor((Date.parse(estDate) - market.nowMs) / DAY_MS))} days`;
    return {
      wait,
      date: dayName(estDate),
      month: monthName(estDate),
      left: format.number(blocksLeft),
      height: format.number(blockHeight),
      nextHeight: format.number(nextHeight),
      before: exactly(subsidyAt(blockHeight)),
      after: exactly(subsidyAt(nextHeight)),
      card: card('Next halving', wait),
    };
  },

  async supply(market) {
    const { blockHeight } = await market.read('halving');
    const issued = issuedAt(blockHeight);
    return {
      value: coins(issued),
      millions: format.number(issued / 1e6, { decimals: 1 }),
      share: shareOfSupply(issued),
      height: format.number(blockHeight),
      rest: format.number(MAX_SUPPLY_BTC - issued),
      daily: format.number(subsidyAt(blockHeight) * BLOCKS_A_DAY),
      card: card('Issued so far', coins(issued)),
    };
  },

  async marketCap(market) {
    const [now, { blockHeight }] = await Promise.all([market.price(), market.read('halving')]);
    const value = market.largeMoney(now * issuedAt(blockHeight));
    return {
      value,
      now: market.money(now),
      issued: coins(issuedAt(blockHeight)),
      card: card('Market cap', value, [], 'markets'),
    };
  },

  async etfFlow(market) {
    const [{ date, netFlowBtc, netFlowUsd, flows, estimated }, chain] = await Promise.all([
      market.read('etf'),
      unlessMissing(market.read('halving')),
    ]);
    const series = flows.slice(-MONTH_DAYS).map((day) => day.netFlowBtc);
    const rateOn = await unlessMissing(market.pastRates());
    const mined = chain && subsidyAt(chain.blockHeight) * BLOCKS_A_DAY;
    return {
      estimated,
      date: dayName(date),
      flow: netFlow(netFlowBtc),
      rough: roughly(Math.abs(netFlowBtc)),
      isOut: netFlowBtc < 0,
      worth: netFlowUsd && rateOn && market.largeMoney(Math.abs(netFlowUsd) * rateOn(date)),
      timesMined: mined && format.number(Math.abs(netFlowBtc) / mined, { decimals: 1 }),
      week: netFlow(series.slice(-5).reduce((sum, btc) => sum + btc, 0)),
      card: card('ETF net flow', coins(netFlowBtc, { signed: true }), series, 'etf'),
    };
  },

  async etfHoldings(market) {
    const { totalBtc, funds, fundsDate } = await market.read('etf');
    const largest = funds.toSorted((a, b) => b.btc - a.btc).slice(0, 3);
    return {
      value: coins(totalBtc),
      rough: roughly(totalBtc),
      share: shareOfSupply(totalBtc),
      date: fundsDate && dayName(fundsDate),
      largest: listOf(
        largest.map(({ ticker, issuer, btc }) => `${ticker} (${issuer}) with ${roughly(btc)}`),
      ),
      card: card('Held by US spot ETFs', coins(totalBtc), [], 'etf'),
    };
  },
};
