import { refusalOf } from '../ledger/changes.js';
import { SKIP_REASONS } from './skips.js';

const identityOf = ({ type, date, sats, price, fee, currency }) =>
  `${type} ${date} ${sats} ${price.toFixed(2)} ${fee.toFixed(2)} ${currency}`;

/** Each trade in the ledger accounts for one in the file, so equal trades are not lost. */
function newTrades(trades, ledger) {
  const unmatched = new Map();
  for (const identity of ledger.map(identityOf))
    unmatched.set(identity, (unmatched.get(identity) ?? 0) + 1);

  return trades.filter((trade) => {
    const identity = identityOf(trade);
    const count = unmatched.get(identity);
    if (count) unmatched.set(identity, count - 1);
    return !count;
  });
}

export const rowsIn = (skips) => skips.reduce((sum, { rowCount }) => sum + rowCount, 0);

function byReason(skips) {
  return Object.entries(SKIP_REASONS)
    .map(([reason, label]) => {
      const group = skips.filter((skipped) => skipped.reason === reason);
      return { label, count: rowsIn(group), lines: group.map(({ line }) => line) };
    })
    .filter(({ count }) => count > 0);
}

/** What importing a read file into `ledger` would do. Nothing is saved. */
export function previewImport({ trades, skips, ...reading }, ledger, newId) {
  const additions = newTrades(trades, ledger).map((trade) => ({ id: newId(), ...trade }));
  return {
    ...reading,
    additions,
    alreadyThere: trades.length - additions.length,
    skipped: rowsIn(skips),
    skipReasons: byReason(skips),
    skippedBtcMoves: skips.filter(({ movedBtc }) => movedBtc).length,
    refusal: refusalOf([...ledger, ...additions]),
  };
}

/** A buy of the BTC that a file sells without buying, on the day and at the price it begins with. */
export function openingBuy({ additions, refusal }) {
  const [{ date, price, currency }] = additions;
  return {
    type: 'buy',
    date,
    sats: refusal.missing,
    price,
    fee: 0,
    currency,
    dcaPlanId: null,
    note: 'Opening buy',
  };
}
