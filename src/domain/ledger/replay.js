import { convert, costOfPart, perBtc, settledFor, toAmount, worthOf } from '@satlight/core/exact';

import { asTrade, flowOf, hasPrice, isGivenOrLost } from './transaction.js';

/**
 * A transaction's money in a currency, at the rate of its own date and in the units of exact.js.
 * Null while its price or a rate is not known.
 */
export function settledIn(currency, transaction, rateOf) {
  if (transaction.price === null) return null;
  const units = settledFor(asTrade(transaction));
  if (transaction.currency === currency || units === 0n) return units;
  const [from, to] = [transaction.currency, currency].map((code) => rateOf(code, transaction.date));
  return from && to ? convert(units, from, to) : null;
}

/**
 * `putIn` is all that incoming coins have cost, and `cost` the part of it that is still held.
 * `satsOut` is all that has left. `givenAway` is the unrealised profit of coins given or lost.
 */
export const NOTHING_HELD = {
  sats: 0,
  satsOut: 0,
  cost: 0n,
  putIn: 0n,
  realised: 0n,
  givenAway: 0n,
};

/** Takes coins out of the totals at average cost, and returns that cost. */
function takeOut(totals, sats) {
  const cost = costOfPart(totals, sats);
  totals.sats -= sats;
  totals.satsOut += sats;
  totals.cost -= cost;
  return cost;
}

/**
 * Replays transactions, which are in ledger order, by the average cost method. `days` has the
 * running totals at the end of each day that had one. `waiting` counts those whose money is not
 * known yet.
 */
export function replay(transactions, currency, rateOf) {
  const days = [];
  let totals = { date: '', ...NOTHING_HELD };
  let waiting = 0;

  for (const transaction of transactions) {
    const { date, sats, feeSats } = transaction;
    if (date !== totals.date) days.push((totals = { ...totals, date }));
    const money = hasPrice(transaction) ? settledIn(currency, transaction, rateOf) : 0n;
    if (money === null && !isGivenOrLost(transaction)) waiting += 1;

    if (flowOf(transaction) > 0) {
      totals.sats += sats;
      totals.cost += money ?? 0n;
      totals.putIn += money ?? 0n;
    } else if (flowOf(transaction) < 0) {
      const cost = takeOut(totals, sats);
      totals[isGivenOrLost(transaction) ? 'givenAway' : 'realised'] += (money ?? cost) - cost;
    }
    // A network fee is a sale whose proceeds all went on the fee.
    if (feeSats > 0) totals.realised -= takeOut(totals, feeSats);
  }
  return { currency, days, waiting };
}

/**
 * A replayed position's figures at a price, in constant time. A figure is null if it needs a price
 * or a rate that is not known: a cost that left some trades out would show a false profit.
 * `gain` is all that prices have added so far, which giving coins away does not change.
 */
export function figuresAt({ currency, days, waiting }, price, dayIndex = days.length - 1) {
  const { sats, cost, realised, putIn, givenAway } = days[dayIndex] ?? NOTHING_HELD;
  const value = price === null ? null : worthOf(sats, price);
  const hasCost = waiting === 0;
  const profit = hasCost && value !== null ? toAmount(value - cost) : null;

  return {
    currency,
    sats,
    value: value === null ? null : toAmount(value),
    cost: hasCost ? toAmount(cost) : null,
    averageCost: hasCost && sats > 0 ? perBtc(cost, sats) : null,
    profit,
    profitPct: profit !== null && cost > 0n ? (100 * profit) / toAmount(cost) : null,
    realised: hasCost ? toAmount(realised) : null,
    givenAway: hasCost ? toAmount(givenAway) : null,
    putIn: hasCost ? toAmount(putIn) : null,
    gain: profit === null ? null : toAmount(value - cost + realised + givenAway),
  };
}
