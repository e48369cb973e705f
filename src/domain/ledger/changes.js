import { findShortfall, inLedgerOrder } from './holdings.js';
import { MAX_TRANSACTIONS, packTransaction } from './transaction.js';

export const MAX_STORED_BYTES = 1_900_000;

export const storedBytes = (transactions) =>
  new TextEncoder().encode(JSON.stringify(transactions.map(packTransaction))).length;

/** Why these transactions cannot be the ledger: 'tooMany', 'tooLarge' or 'shortfall'. Else null. */
export function refusalOf(transactions) {
  if (transactions.length > MAX_TRANSACTIONS) return { kind: 'tooMany' };
  if (storedBytes(transactions) > MAX_STORED_BYTES) return { kind: 'tooLarge' };
  const shortfall = findShortfall(transactions);
  return shortfall && { kind: 'shortfall', ...shortfall };
}

/**
 * Every add, edit, delete and import is one change: transactions to `put`, replacing any with the
 * same id, and ids to `remove`. The result is `{ transactions }` or, if it is not allowed, `{ refusal }`.
 */
export function applyChange(current, { put = [], remove = [] }) {
  const byId = new Map([...current, ...put].map((transaction) => [transaction.id, transaction]));
  for (const id of remove) byId.delete(id);
  // Kept in order, the ledger sorts in one pass at every later replay.
  const transactions = inLedgerOrder(byId.values());
  const refusal = refusalOf(transactions);
  return refusal ? { refusal } : { transactions };
}

/** Whether transactions from storage or a backup could have come from such changes. */
export const isWholeLedger = (transactions) =>
  applyChange([], { put: transactions }).transactions?.length === transactions.length;
