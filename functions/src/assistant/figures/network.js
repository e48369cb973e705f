import { TYPICAL_PAYMENT_VBYTES, typicalFeeSats } from '@satlight/core/fees';
import { satsToBtc } from '@satlight/core/money';
import { percentChange } from '@satlight/core/quote';
import { lastDateOf } from '@satlight/core/series';
import { DAY_MS, HOUR_MS } from '@satlight/core/time';

import { MissingFigure, unlessMissing } from '../marketView.js';
import { sentences } from '../../content/prose.js';
import { bold, dayName, format, roughly, upOrDown } from '../wording.js';

const QUIET_UP_TO_SAT_VB = 5;
const BUSY_FROM_SAT_VB = 30;
const MONTH_DAYS = 30;

/** The on-chain parts come from different sources, so each can be missing or stale by itself. */
export async function readOnChain(market, part, name, staleMs = HOUR_MS) {
  const record = await market.read('onChain');
  if (record[part] === null) throw new MissingFigure(name);
  market.checkAge(name, record.times[part], staleMs);
  return record;
}

function lastMonth(history) {
  const series = history?.values.slice(-MONTH_DAYS - 1) ?? [];
  if (series.length <= MONTH_DAYS) return { series };
  const change = percentChange(series[0], series.at(-1));
  return {
    series,
    trend: `The daily figure is ${upOrDown(change)} on 30 days earlier.`,
    claims: { rising: change > 0, falling: change < 0 },
  };
}

export async function hashRate(market) {
  const record = await readOnChain(market, 'hashRateEhs', 'hash rate', 2 * DAY_MS);
  const { series, trend, claims } = lastMonth(record.hashRateHistory);
  const rate = (decimals) => `${format.number(record.hashRateEhs, { decimals })} EH/s`;

  return {
    beginner: `The [hash rate](topic:hash-rate), or the power of all miners put together, is about ${bold(rate(0))}. One EH/s is a billion billion guesses a second.`,
    intermediate: sentences(`The [hash rate](topic:hash-rate) is about ${bold(rate(0))}.`, trend),
    advanced: sentences(`Estimated [hash rate](topic:hash-rate) is ${bold(rate(1))}.`, trend),
    claims,
    card: { label: 'Hash rate', value: rate(0), series, screen: 'onchain' },
  };
}

export async function activeAddresses(market) {
  const record = await readOnChain(market, 'activeAddresses', 'address count', 2 * DAY_MS);
  const { activeAddresses: count, activeAddressHistory: history } = record;
  const { series, trend, claims } = lastMonth(history);
  const day = history ? dayName(lastDateOf(history)) : 'the latest day counted';
  const value = format.number(count);
  const reading = sentences(
    `There were ${bold(value)} [active addresses](topic:active-addresses) on ${day}.`,
    trend,
  );

  return {
    beginner: `About ${bold(roughly(count))} [addresses](topic:active-addresses) sent or received bitcoin on ${day}.`,
    intermediate: reading,
    advanced: reading,
    claims,
    card: { label: 'Active addresses', value, series, screen: 'onchain' },
  };
}

export async function medianFee(market) {
  const [{ medianFeeSatVb: rate }, now] = await Promise.all([
    readOnChain(market, 'medianFeeSatVb', 'fee rate'),
    unlessMissing(market.price()),
  ]);
  const value = `${format.number(rate, { maxDecimals: 2 })} sat/vB`;
  const sats = typicalFeeSats(rate);
  const cost = `${format.sats(sats)}${now ? `, or ${market.money(satsToBtc(sats) * now, {})}` : ''}`;
  const claims = { high: rate >= BUSY_FROM_SAT_VB, low: rate <= QUIET_UP_TO_SAT_VB };
  const state = (claims.high && 'busy') || (claims.low && 'quiet') || 'neither quiet nor crowded';
  const reading = `The median [fee rate](topic:fee-rate) is ${bold(value)}, so the network is ${state}.`;

  return {
    beginner: `A simple payment costs about ${bold(cost)} right now, as the network is ${state}. The going [fee rate](topic:fee-rate) is ${value}, which means sats for each unit of size.`,
    intermediate: `${reading} A typical ${TYPICAL_PAYMENT_VBYTES} vB payment costs about ${cost}.`,
    advanced: `${reading} A one-input, two-output native SegWit spend of about ${TYPICAL_PAYMENT_VBYTES} vB pays ${cost}.`,
    claims,
    card: { label: 'Median fee', value, screen: 'onchain' },
  };
}
