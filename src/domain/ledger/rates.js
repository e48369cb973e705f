import { fromUsd, latestRate, rateOn } from '@satlight/core/money';
import { valueOn } from '@satlight/core/series';

import { replay } from './replay.js';
import { hasPrice } from './transaction.js';

const AFTER_EVERY_RATE = '9999-12-31';

/**
 * Builds `rateOf(currency, date)` from what has loaded. With no date it gives the latest rate, and
 * for a date before a currency's history the first.
 */
export function rateLookup(latest, histories) {
  return (currency, date = AFTER_EVERY_RATE) => {
    const history = histories.find((candidate) => candidate?.currency === currency);
    const current = latest && date >= latest.date ? latestRate(latest, currency) : null;
    return current ?? rateOn(history, currency, date < history?.start ? history.start : date);
  };
}

/** A day's closing price in a currency, or null if the close or the rate is not known. */
export function closeOn(closes, date, currency, rateOf) {
  const usd = closes && valueOn(closes, date);
  return usd ? fromUsd(usd, rateOf(currency, date)) : null;
}

/** Whether a transaction has no price and is older than the closes, so that only the user can give one. */
export const needsOwnPrice = (transaction, closes) =>
  transaction.price === null && hasPrice(transaction) && transaction.date < closes?.start;

/**
 * Gives each transaction with no price that day's close. A move has no price that the user could
 * give, so the network fee of one that is older than the closes takes the first.
 */
export function withMarketPrices(transactions, closes, rateOf) {
  if (!closes || transactions.every(({ price }) => price !== null)) return transactions;
  return transactions.map((transaction) => {
    const { price, date, currency } = transaction;
    if (price !== null || needsOwnPrice(transaction, closes)) return transaction;
    const day = date < closes.start ? closes.start : date;
    return { ...transaction, price: closeOn(closes, day, currency, rateOf) };
  });
}

/**
 * The position in the `wanted` currency or, while a rate for that is missing, in dollars.
 * `waiting` counts the transactions that cannot be shown in the wanted one yet.
 */
export function positionIn(wanted, transactions, rateOf) {
  const position = replay(transactions, wanted, rateOf);
  const hasCurrentRate = rateOf(wanted) !== null;
  if (wanted === 'USD' || (hasCurrentRate && position.waiting === 0)) {
    return { position, waiting: position.waiting };
  }

  const inDollars = replay(transactions, 'USD', rateOf);
  return {
    position: hasCurrentRate && inDollars.waiting > 0 ? position : inDollars,
    waiting: Math.max(position.waiting, inDollars.waiting),
  };
}
