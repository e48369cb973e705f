import { convert, costOfPart, perBtc, settledFor, toAmount, worthOf } from '@satlight/core/exact';
import { inLedgerOrder } from './holdings.js';

function settledIn(currency, trade, rateOf) {
  const units = settledFor(trade);
  if (trade.currency === currency || units === 0n) return units;
  const [from, to] = [rateOf(trade.currency, trade.date), rateOf(currency, trade.date)];
  return from && to ? convert(units, from, to) : null;
}

/**
 * Replays transactions by the average cost method, each at the rate of its own date.
 * `rateOf(currency, date)` is null for a rate that is not known; `waiting` counts such trades.
 *
 * `days` has the running totals at the end of each day that had a trade. `spent` is all that buys
 * have cost, and `cost` the part of it that is still held. Money is in the units of exact.js.
 */
export function replay(transactions, currency, rateOf) {
  const days = [];
  let [sats, cost, realised, spent, waiting] = [0, 0n, 0n, 0n, 0];

  for (const trade of inLedgerOrder(transactions)) {
    const known = settledIn(currency, trade, rateOf);
    const settled = known ?? 0n;
    if (known === null) waiting += 1;

    if (trade.type === 'buy') {
      sats += trade.sats;
      cost += settled;
      spent += settled;
    } else {
      const costOfSold = costOfPart({ sats, cost }, trade.sats);
      sats -= trade.sats;
      cost -= costOfSold;
      realised += settled - costOfSold;
    }

    if (days.at(-1)?.date === trade.date) days.pop();
    days.push({ date: trade.date, sats, cost, realised, spent });
  }
  return { currency, days, waiting };
}

const NOTHING_HELD = { sats: 0, cost: 0n, realised: 0n, spent: 0n };

/**
 * A replayed position's figures at a price, in constant time. A figure is null if it needs a price
 * or a rate that is not known: a cost that left some trades out would show a false profit.
 */
export function figuresAt({ currency, days, waiting }, price, dayIndex = days.length - 1) {
  const { sats, cost, realised, spent } = days[dayIndex] ?? NOTHING_HELD;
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
    spent: hasCost ? toAmount(spent) : null,
  };
}
