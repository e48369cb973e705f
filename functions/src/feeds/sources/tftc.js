import { MAX_SUPPLY_BTC } from '@satlight/core/money';
import { z } from 'zod';

import { isoDate, numeric, readJson } from '../parse.js';
import { mostlySound, withoutSpikes } from '../plausible.js';

const FIRST_TRADING_DAY = '2024-01-11';
// The largest flow so far is under 20,000 BTC in a day.
const LARGEST_FLOW_BTC = 100_000;

const amount = numeric.nullish();

const fileSchema = z.object({
  attribution: z.string().min(1),
  units: z.literal('USD'),
  days: z.array(
    z.object({
      date: isoDate,
      netFlowUsd: amount,
      totalNetAssetsUsd: amount,
      btcCloseUsd: amount,
      perEtfUsd: z.record(z.string(), amount).nullish(),
    }),
  ),
});

const reportedFunds = ({ perEtfUsd }) =>
  Object.entries(perEtfUsd ?? {}).filter(([, usd]) => Number.isFinite(usd));

/** A missing flow is not yet reported, and 0 with no fund's figure is a market holiday. */
const isTradingDay = (day) =>
  Number.isFinite(day.netFlowUsd) && (day.netFlowUsd !== 0 || reportedFunds(day).length > 0);

/** The file has only dollars, so each BTC figure is an estimate at that day's close. */
const toBtc = (usd, day) => Math.round(usd / day.btcCloseUsd);

const isPossible = (day) =>
  day.date >= FIRST_TRADING_DAY &&
  toBtc(day.totalNetAssetsUsd ?? 0, day) <= MAX_SUPPLY_BTC &&
  [day.netFlowUsd, ...Object.values(day.perEtfUsd ?? {})].every(
    (usd) => Math.abs(toBtc(usd ?? 0, day)) <= LARGEST_FLOW_BTC,
  );

export const tftc = {
  id: 'tftc',
  name: 'TFTC',
  credit: 'ETF flows from TFTC, under CC BY 4.0',
  origin: 'https://www.tftc.io',

  async etfFlows(get) {
    const { attribution, days } = readJson(await get('/bitcoin-etf-flows/data.json'), fileSchema);
    const priced = days
      .filter(({ btcCloseUsd }) => btcCloseUsd > 0)
      .sort((a, b) => a.date.localeCompare(b.date));
    const sound = mostlySound(withoutSpikes(priced.filter(isPossible), 'btcCloseUsd'), priced);
    const traded = sound.filter(isTradingDay);
    const latest = traded.at(-1);
    const withAssets = sound.filter(({ totalNetAssetsUsd }) => totalNetAssetsUsd > 0);
    const valued = withoutSpikes(withAssets, 'totalNetAssetsUsd').at(-1);
    if (!latest || !valued) throw new Error('No reported day');

    return {
      credit: attribution,
      totalBtc: toBtc(valued.totalNetAssetsUsd, valued),
      flows: traded.map((day) => ({
        date: day.date,
        netFlowBtc: toBtc(day.netFlowUsd, day),
        netFlowUsd: day.netFlowUsd,
      })),
      fundFlows: Object.fromEntries(
        reportedFunds(latest).map(([ticker, usd]) => [ticker, toBtc(usd, latest)]),
      ),
    };
  },
};
