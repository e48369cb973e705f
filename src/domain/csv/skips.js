import { isMoney, quoteOfPair } from './assets.js';

export const SKIP_REASONS = {
  transfer: 'Deposits, withdrawals and transfers',
  reward: 'Rewards and interest',
  otherCoin: 'Trades in other assets',
  swap: 'Swaps of one coin for another',
  unfinished: 'Orders that did not finish',
  dust: 'Trades of less than one sat',
  heading: 'Headings and totals',
  other: 'Not a buy or a sell',
};

const REASON_BY_KIND = [
  [/reward|interest|income|boost|staking|earn|bonus|referral/i, 'reward'],
  [/convert|swap/i, 'swap'],
  [/send|sent|receive|deposit|withdraw|transfer|^credit$|^debit$/i, 'transfer'],
];

/** A row that adds no transaction. `movedBtc` lets the preview warn that holdings may differ. */
export const skip = (reason, movedBtc = false) => ({ reason, movedBtc });

/** Skips a row that is no trade, with the reason that its own word for it suggests. */
export const skipKind = (kind, movedBtc) =>
  skip(REASON_BY_KIND.find(([words]) => words.test(kind))?.[1] ?? 'other', movedBtc);

/** Skips a pair that is not BTC against money; undefined for one that is. */
export function skipPair(pair) {
  const quote = quoteOfPair(pair);
  if (isMoney(quote)) return undefined;
  return quote || /(btc|xbt)$/i.test(pair) ? skip('swap', true) : skip('otherCoin');
}
