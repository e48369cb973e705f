import { SATS_PER_BTC } from './money.js';

/** Enough for a price worked out from a total to give that total back, to the cent. */
export const MONEY_DECIMALS = 6;

// Trades count money as a BigInt of the least that a sat can cost, so that sats times a price
// is a whole number and sums never drift.
const SATS = BigInt(SATS_PER_BTC);
const PRICE_STEPS = 10 ** MONEY_DECIMALS;
const UNIT_DECIMALS = MONEY_DECIMALS + 8;
const RATE_STEPS = 1e10;

const stepsOf = (number, steps) => BigInt(Math.round(number * steps));

export const toAmount = (units) => Number(`${units}e-${UNIT_DECIMALS}`);

export const worthOf = (sats, price) => BigInt(sats) * stepsOf(price, PRICE_STEPS);

/** What a buy cost or a sell brought in, after its fee. */
export function settledFor({ type, sats, price, fee }) {
  const feeUnits = stepsOf(fee, PRICE_STEPS) * SATS;
  return worthOf(sats, price) + (type === 'buy' ? feeUnits : -feeUnits);
}

/** The same, as an amount of the trade's own currency. */
export const totalOf = (trade) => toAmount(settledFor(trade));

export const perBtc = (units, sats) => toAmount((units * SATS) / BigInt(sats));

/** Rates are each currency's units for one dollar. */
export const convert = (units, fromRate, toRate) =>
  (units * stepsOf(toRate, RATE_STEPS)) / stepsOf(fromRate, RATE_STEPS);

/** The average cost method: what `sats` of a position cost. */
export const costOfPart = (position, sats) =>
  (position.cost * BigInt(sats)) / BigInt(position.sats);
