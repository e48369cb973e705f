import { BLOCK_MS, HALVING_INTERVAL, issuedAt, subsidyAt } from '@satlight/core/halving';
import { DAY_MS } from '@satlight/core/time';

const TERAHASHES_PER_EXAHASH = 1e6;
const YEARS_PER_HALVING = 4;

/** A round sum worth roughly ten dollars, in a currency with `rate` units to the dollar. */
export const everydayAmount = (rate) => 10 ** Math.round(Math.log10(10 * rate));

/** A machine's day in dollars, from the subsidy alone. */
export function miningDay({ terahashes, joulesPerTerahash, usdPerKwh }, network) {
  const issuedUsd = (DAY_MS / BLOCK_MS) * subsidyAt(network.blockHeight) * network.priceUsd;
  const revenue = (issuedUsd * terahashes) / (network.hashRateEhs * TERAHASHES_PER_EXAHASH);
  const kwh = (terahashes * joulesPerTerahash * 24) / 1000;
  const cost = kwh * usdPerKwh;
  return { revenue, cost, margin: revenue - cost, breakEvenUsdPerKwh: revenue / kwh };
}

// The supply schedule in years of ten-minute blocks. Real blocks have come a little faster.
export const scheduleYearAt = (height) => (height / HALVING_INTERVAL) * YEARS_PER_HALVING;
export const issuedByYear = (year) => issuedAt((year * HALVING_INTERVAL) / YEARS_PER_HALVING);
