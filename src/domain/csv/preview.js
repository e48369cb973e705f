import { toAmount } from '@satlight/core/exact';
import { shiftDate } from '@satlight/core/time';
import { lastDateOf } from '@satlight/core/series';
import { sum } from 'd3-array';

import { applyChange, changeBetween } from '../ledger/changes.js';
import { placesInUse } from '../ledger/places.js';
import { closeOn, needsOwnPrice } from '../ledger/rates.js';
import { settledIn } from '../ledger/replay.js';
import { hasPrice, satsChange, UNSAID } from '../ledger/transaction.js';
import { findTwins, merged } from './duplicates.js';
import { readAs, reopenDeposits, reopenPairs, settleMoves } from './moves.js';

// How far outside the closes of its day, and of the days on either side, a real price can be.
const MARKET_LEEWAY = 0.25;

function closeIfFar({ date, price, currency }, { closes, rateOf }) {
  // Saved closes that stop short of a day say nothing about it.
  if (!closes || !price || shiftDate(date, -2) > lastDateOf(closes)) return undefined;
  const around = [0, -1, 1].map((days) => closeOn(closes, shiftDate(date, days), currency, rateOf));
  if (around.includes(null)) return undefined;
  const isFar =
    price < Math.min(...around) * (1 - MARKET_LEEWAY) ||
    price > Math.max(...around) * (1 + MARKET_LEEWAY);
  return isFar ? Number(around[0].toFixed(2)) : undefined;
}

/**
 * The rows to ask about: with a `marketPrice` far from their own, a `quotedPrice` that disagrees,
 * or no price from a time before the `firstClose`.
 */
export function doubtsAbout({ rows, layout }, market) {
  if (layout.own) return [];
  const { closes, rateOf } = market;
  return rows.flatMap(({ transaction, line, quotedPrice }) => {
    if (needsOwnPrice(transaction, closes)) {
      const price = closeOn(closes, closes.start, transaction.currency, rateOf);
      const firstClose = { date: closes.start, price: price && Number(price.toFixed(2)) };
      return [{ transaction, line, firstClose }];
    }
    const marketPrice = hasPrice(transaction) ? closeIfFar(transaction, market) : undefined;
    return (marketPrice ?? quotedPrice) ? [{ transaction, line, quotedPrice, marketPrice }] : [];
  });
}

const withoutRefs = (transaction) => ({ transactions: [{ ...transaction, refs: [] }] });
const differ = (a, b) => a !== b && changeBetween(withoutRefs(a), withoutRefs(b)).put.length > 0;

/**
 * What importing a read file into a ledger would do. Nothing is saved. The user's `choices` are by a
 * row's id: `prices` (a number, or null to leave the row out), `twins` (whether a near match is the
 * same) and `moves` (one of `choicesFor`).
 */
export function previewImport(reading, ledger, { newId, prices = {}, twins = {}, moves = {} }) {
  const { layout } = reading;
  const inFile = reading.rows.map(({ transaction }) => transaction);
  // Our own export, brought to an empty portfolio, has every move settled already.
  const isCopy = layout.own && ledger.transactions.length === 0;
  const rows = isCopy ? inFile : reopenDeposits(inFile).reopened;
  const { reopened, parts } = reopenDeposits(ledger.transactions);
  const found = findTwins(rows, reopened, layout);

  const [additions, nearMatches, mergedById, known] = [[], [], new Map(), new Set()];
  let updated = 0;
  for (const row of rows) {
    const match = found.get(row.id);
    const isSame = match && (twins[row.id] ?? match.sure !== 'maybe');
    if (match && match.sure !== 'same') nearMatches.push({ row, twin: match.twin, isSame });
    if (prices[row.id] === null) continue;
    const priced = row.id in prices ? { ...row, price: prices[row.id] } : row;
    if (!isSame) {
      additions.push(priced);
      continue;
    }
    const one = merged(priced, match, layout);
    mergedById.set(one.id, one);
    if (differ(one, match.twin)) updated += 1;
    if (one.price === match.twin.price) known.add(row.id);
  }

  const existing = reopened.map((each) => mergedById.get(each.id) ?? each);
  const together = [...reopenPairs(existing, ledger.places), ...additions];
  const chosen = (half) => (moves[half.id] ? readAs(half, moves[half.id]) : half);
  const described = [...ledger.places, ...reading.places];
  const settled = settleMoves(
    together.map(chosen),
    placesInUse(together, described),
    (deposit, index) =>
      index === 0 ? deposit.id : (parts.get(deposit.id)?.[index]?.id ?? newId()),
  );

  const changesNothing = additions.length + updated === 0;
  const transactions = isCopy ? rows : settled.transactions;
  const after = changesNothing
    ? ledger
    : { transactions, places: placesInUse(transactions, described) };
  const change = changeBetween(ledger, after);
  const changed = new Set(change.put.map(({ id }) => id));
  const shown = new Set();

  return {
    after,
    change,
    refusal: applyChange(ledger, change).refusal,
    additions,
    updated,
    alreadyThere: rows.filter(({ id }) => prices[id] !== null).length - additions.length,
    // The rows whose price the ledger already has, so that there is no need to ask about it again.
    known,
    nearMatches,
    // A withdrawal and its deposit are one reading, shown under the half that this file has.
    moves: (isCopy ? [] : together.filter(({ half }) => half).reverse())
      .map((half) => ({ half, reading: settled.readingOf(chosen(half)) }))
      .filter(({ reading }) => reading.some(({ id }) => changed.has(id)))
      .filter(({ reading: [{ id }] }) => !shown.has(id) && shown.add(id))
      .reverse(),
  };
}

/** The `sats` held, and the money `spent` on buys, which is null while one waits for a rate. */
export function standingOf({ transactions }, currency, rateOf) {
  const costs = transactions
    .filter(({ type }) => type === 'buy')
    .map((buy) => settledIn(currency, buy, rateOf));
  return {
    sats: sum(transactions, satsChange),
    spent: costs.includes(null) ? null : toAmount(costs.reduce((all, cost) => all + cost, 0n)),
  };
}

/** A buy of the BTC that a file parts with and never got, on the day and at the price it begins with. */
export function openingBuy({ additions, refusal }) {
  const { price = null, currency = 'USD' } =
    additions.find((each) => each.price > 0) ?? additions[0] ?? {};
  return {
    ...UNSAID,
    type: 'buy',
    date: [refusal.date, additions[0]?.date].sort()[0],
    sats: refusal.missing,
    price,
    fee: 0,
    currency,
    place: additions.find(({ id }) => id === refusal.id)?.place ?? null,
    note: 'Opening buy',
  };
}
