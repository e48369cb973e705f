/** 'buy' or 'sell' for the words that files use for them, else undefined. */
export function tradeType(word) {
  if (/^(buy|bought|purchase)$/i.test(word)) return 'buy';
  return /^(sell|sold|sale)$/i.test(word) ? 'sell' : undefined;
}

/** A file with no status column lists only finished orders. */
export const isFinished = (status) =>
  status === undefined || /^(completed?|settled)$/i.test(status);
