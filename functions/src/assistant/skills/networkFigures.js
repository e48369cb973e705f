import { TYPICAL_PAYMENT_VBYTES } from '@satlight/core/fees';
import { feeRateText, feeVerdict, paymentCostText } from '@satlight/core/feeWording';
import { BLOCK_MS, issuedAt, subsidyAt } from '@satlight/core/halving';
import { MAX_SUPPLY_BTC } from '@satlight/core/money';
import { percentChange } from '@satlight/core/quote';
import { lastDateOf } from '@satlight/core/series';
import { DAY_MS } from '@satlight/core/time';

import { listOf } from '../../content/prose.js';
import { MissingFigure, unlessMissing } from '../marketView.js';
import { FORMATS, printersOf } from '../wording.js';

const BLOCKS_A_DAY = DAY_MS / BLOCK_MS;
const DIFFICULTY_PERIOD = 2016;
const MONTH_DAYS = 30;

/** A daily figure of the chain, with its last month. */
const daily = (part, historyPart, name) => async (market) => {
  const { [part]: value, [historyPart]: history } = await market.onChain(part, name, 2 * DAY_MS);
  const series = history?.values.slice(-MONTH_DAYS - 1) ?? [];
  const trend = series.length > MONTH_DAYS && percentChange(series[0], series.at(-1));
  const date = history ? FORMATS.day(lastDateOf(history)) : 'the latest day counted';
  return { value, trend, date, series };
};

/** All that follows from the height of the chain. Each figure's wording prints its own part. */
async function schedule(market) {
  const { blockHeight: height, nextHeight, blocksLeft, estDate } = await market.read('halving');
  const toRetarget = DIFFICULTY_PERIOD - (height % DIFFICULTY_PERIOD);
  return {
    height,
    toRetarget,
    retargetHeight: height + toRetarget,
    retargetDays: toRetarget / BLOCKS_A_DAY,
    toHalving: blocksLeft,
    halvingHeight: nextHeight,
    halvingDate: estDate,
    halvingDays: Math.floor((Date.parse(estDate) - market.nowMs) / DAY_MS),
    subsidy: subsidyAt(height),
    nextSubsidy: subsidyAt(nextHeight),
    minedDaily: subsidyAt(height) * BLOCKS_A_DAY,
    issued: issuedAt(height),
    millions: issuedAt(height) / 1e6,
    unissued: MAX_SUPPLY_BTC - issuedAt(height),
  };
}

/** The chain and the funds that hold its coins, in the form of marketFigures.js. */
export const NETWORK_FIGURES = {
  hashRate: daily('hashRateEhs', 'hashRateHistory', 'hash rate'),
  activeAddresses: daily('activeAddresses', 'activeAddressHistory', 'address count'),
  blockHeight: schedule,
  retarget: schedule,
  halving: schedule,
  supply: schedule,

  /** The verdict and the cost are the Fees screen's. The median alone gives a cost, but no verdict. */
  async medianFee(market) {
    const [chain, fees, quote] = await Promise.all(
      [
        market.onChain('medianFeeSatVb', 'median fee'),
        market.read('fees'),
        market.read('quote'),
      ].map(unlessMissing),
    );
    if (!chain && !fees) throw new MissingFigure('fee data');
    const write = { ...printersOf(market), priceUsd: quote?.priceUsd };
    return {
      median: chain?.medianFeeSatVb,
      verdict: fees && feeVerdict(fees),
      goingRate: fees && feeRateText(fees.goingRate, write.format),
      cost: paymentCostText(fees?.goingRate ?? chain.medianFeeSatVb, write),
      size: TYPICAL_PAYMENT_VBYTES,
    };
  },

  async marketCap(market) {
    const [now, { issued }] = await Promise.all([market.price(), schedule(market)]);
    return { cap: now * issued, now, issued };
  },

  async etfFlow(market) {
    const [{ date, netFlowBtc: net, netFlowUsd, flows, estimated }, chain] = await Promise.all([
      market.read('etf'),
      unlessMissing(schedule(market)),
    ]);
    const series = flows.slice(-MONTH_DAYS).map((day) => day.netFlowBtc);
    const rateOn = await unlessMissing(market.pastRates());
    const worth = Boolean(netFlowUsd) && Math.abs(netFlowUsd) * rateOn?.(date);
    const week = series.slice(-5).reduce((sum, btc) => sum + btc, 0);
    const [size, timesMined] = [Math.abs(net), Math.abs(net) / chain?.minedDaily];
    return { date, net, size, isOut: net < 0, worth, timesMined, week, estimated, series };
  },

  async etfHoldings(market) {
    const { totalBtc, funds, fundsDate } = await market.read('etf');
    const largest = funds
      .toSorted((a, b) => b.btc - a.btc)
      .slice(0, 3)
      .map(({ ticker, issuer, btc }) => `${ticker} (${issuer}) with ${FORMATS.rough(btc)}`);
    return { btc: totalBtc, date: fundsDate, largest: listOf(largest) };
  },
};
