const compareText = (a, b) => (a < b ? -1 : Number(a > b));

/** Oldest first, a day's buys before its sells, and otherwise as entered. */
export const inLedgerOrder = (transactions) =>
  [...transactions].sort((a, b) => compareText(a.date, b.date) || compareText(a.type, b.type));

/**
 * The first sell that takes more than was held, as `{ id, date, held, sold }`, or null if none does.
 * `missing` is the least that an earlier buy must add to cover it and every later sell.
 */
export function findShortfall(transactions) {
  let held = 0;
  let lowest = 0;
  let first = null;
  for (const { id, type, date, sats } of inLedgerOrder(transactions)) {
    if (type === 'sell' && sats > held) first ??= { id, date, held, sold: sats };
    held += type === 'buy' ? sats : -sats;
    lowest = Math.min(lowest, held);
  }
  return first && { ...first, missing: -lowest };
}
