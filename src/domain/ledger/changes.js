import { findShortfall, inLedgerOrder } from './order.js';
import { placesInUse } from './places.js';
import { MAX_TRANSACTIONS, packTransaction } from './transaction.js';

const MAX_STORED_BYTES = 4_500_000;

export const EMPTY_LEDGER = { transactions: [], places: [] };

const storedBytes = (transactions) =>
  new TextEncoder().encode(JSON.stringify(transactions.map(packTransaction))).length;

/** Why ordered transactions cannot be the ledger: 'tooMany', 'tooLarge' or 'shortfall'. Else null. */
function refusalOf(ordered) {
  if (ordered.length > MAX_TRANSACTIONS) return { kind: 'tooMany' };
  if (storedBytes(ordered) > MAX_STORED_BYTES) return { kind: 'tooLarge' };
  const shortfall = findShortfall(ordered);
  return shortfall && { kind: 'shortfall', ...shortfall };
}

const byId = (transactions) => new Map(transactions.map((each) => [each.id, each]));

/**
 * Every add, edit, delete and import is one change: transactions to `put`, replacing any with the
 * same id, ids to `remove`, and `places` to add or describe anew. The result is `{ ledger }`, whose
 * transactions are in ledger order, or `{ refusal }` if it is not allowed.
 */
export function applyChange(ledger, { put = [], remove = [], places = [] }) {
  const kept = byId([...ledger.transactions, ...put]);
  for (const id of remove) kept.delete(id);
  const transactions = inLedgerOrder(kept.values());
  const refusal = refusalOf(transactions);
  if (refusal) return { refusal };
  return {
    ledger: { transactions, places: placesInUse(transactions, [...ledger.places, ...places]) },
  };
}

const stored = (transaction) => JSON.stringify(packTransaction(transaction));
const isSame = (a, b) => a === b || (a !== undefined && stored(a) === stored(b));

/** The change that leads from one ledger to another. With the two swapped, it is the undo. */
export function changeBetween(from, to) {
  const [before, after] = [byId(from.transactions), byId(to.transactions)];
  return {
    put: to.transactions.filter((each) => !isSame(before.get(each.id), each)),
    remove: from.transactions.filter(({ id }) => !after.has(id)).map(({ id }) => id),
    places: to.places,
  };
}

/** What storage or a backup holds as a ledger, or undefined if no run of changes leads to it. */
export function wholeLedger({ transactions, places }) {
  const { ledger } = applyChange(EMPTY_LEDGER, { put: transactions, places });
  return ledger?.transactions.length === transactions.length ? ledger : undefined;
}
