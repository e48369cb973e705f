import { latestRate, rateOn } from '@satlight/core/money';

import { replay } from './replay.js';

const AFTER_EVERY_RATE = '9999-12-31';

/** Builds `rateOf(currency, date)` from what has loaded. With no date, it gives the latest rate. */
export function rateLookup(latest, histories) {
  return (currency, date = AFTER_EVERY_RATE) => {
    const history = histories.find((candidate) => candidate?.currency === currency);
    const current = latest && date >= latest.date ? latestRate(latest, currency) : null;
    return current ?? rateOn(history, currency, date);
  };
}

/**
 * The position in the `wanted` currency or, while a rate for that is missing, in dollars.
 * `waitingTrades` counts the trades that cannot be shown in the wanted one yet.
 */
export function positionIn(wanted, transactions, rateOf) {
  const position = replay(transactions, wanted, rateOf);
  const hasCurrentRate = rateOf(wanted) !== null;
  if (wanted === 'USD' || (hasCurrentRate && position.waiting === 0)) {
    return { position, waitingTrades: position.waiting };
  }

  const inDollars = replay(transactions, 'USD', rateOf);
  return {
    position: hasCurrentRate && inDollars.waiting > 0 ? position : inDollars,
    waitingTrades: Math.max(position.waiting, inDollars.waiting),
  };
}
