import { btcToSats, satsToBtc } from '@satlight/core/money';

const difference = (a, b) => satsToBtc(btcToSats(a) - btcToSats(b));

/**
 * Each balance with `unexplained`, the part of its change that no recorded trade accounts for.
 * The first has nothing before it, so its `unexplained` is null.
 */
export const stepsOf = (history) =>
  history.map((balance, index) => ({
    ...balance,
    unexplained:
      index === 0 ? null : difference(balance.btc, history[index - 1].btc + (balance.traded ?? 0)),
  }));
