import { latestRate, rateOn } from '@satlight/core/money';

import { replay } from './replay.js';

/** Builds `rateOf(currency, date)` from the latest rates and whichever histories have loaded. */
export const rateLookup = (latest, histories) => (currency, date) => {
  const history = histories.find((candidate) => candidate?.currency === currency);
  const current = latest && date >= latest.date ? latestRate(latest, currency) : null;
  return current ?? rateOn(history, currency, date);
};

/**
 * The position in the `wanted` currency or, while a rate for that is missing, in dollars.
 * `waitingTrades` counts the trades that cannot be shown in the wanted one yet.
 */
export function positionIn(wanted, transactions, rateOf, today) {
  const position = replay(transactions, wanted, rateOf);
  const hasCurrentRate = rateOf(wanted, today) !== null;
  if (wanted === 'USD' || (hasCurrentRate && position.waiting === 0)) {
    return { position, waitingTrades: position.waiting };
  }

  const inDollars = replay(transactions, 'USD', rateOf);
  return {
    position: hasCurrentRate && inDollars.waiting > 0 ? position : inDollars,
    waitingTrades: Math.max(position.waiting, inDollars.waiting),
  };
}
