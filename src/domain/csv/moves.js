import { HOUR_MS, shiftDate } from '@satlight/core/time';
import { cross, groups, sum } from 'd3-array';

import { inLedgerOrder } from '../ledger/order.js';
import { drawFrom, moveCoins, UNNAMED_WALLET } from '../ledger/places.js';
import { MAX_REFS } from '../ledger/transaction.js';
import { FURTHEST_ZONE_MS, writtenMoment } from './dates.js';
import { shelf } from './duplicates.js';

// The days, counted from a deposit's own, on which its withdrawal may be dated. Nearest first.
const WITHDRAWAL_DAYS = [0, -1, 1, -2, -3];

// How long after its withdrawal a deposit is timed, likeliest first. Two files' clocks can differ.
const DELAYS_MS = [
  [0, 2 * HOUR_MS],
  [-FURTHEST_ZONE_MS, FURTHEST_ZONE_MS],
  [-FURTHEST_ZONE_MS, Infinity],
];

// The most that exchanges have kept of a withdrawal without listing it.
const UNSTATED_FEE = { sats: 100_000, share: 0.25 };

const isDeposit = ({ half }) => half === 'deposit';

/** Makes each unmatched deposit whole again, whatever it was last read as. `parts` are those readings. */
export function reopenDeposits(transactions) {
  const deposits = groups(transactions.filter(isDeposit), ({ id, refs }) => refs[0] ?? id);
  const parts = new Map(deposits.map(([, all]) => [all[0].id, all]));
  const reopened = transactions.flatMap((each) => {
    if (!isDeposit(each)) return [each];
    if (!parts.has(each.id)) return [];
    const sats = sum(parts.get(each.id), (part) => part.sats);
    const place = each.type === 'transfer' ? each.toPlace : each.place;
    return [{ ...each, type: 'receive', sats, place, toPlace: null }];
  });
  return { reopened, parts };
}

/** Parts each matched transfer into its halves, since a later file may hold a better match for one. */
export function reopenPairs(transactions, places) {
  const wallets = places.filter(({ kind }) => kind === 'wallet').map(({ name }) => name);
  return transactions.flatMap((each) => {
    if (!each.pair || each.refs.length < 2) return [each];
    const [sats, feeSats, date, time] = each.pair;
    const [sent, arrived, ...others] = each.refs;
    const half = { ...each, pair: null, toPlace: null };
    const unmatched = wallets.includes(each.place)
      ? { type: 'spend' }
      : { toPlace: UNNAMED_WALLET };
    const deposit = {
      id: `${arrived}-${each.sats}`,
      type: 'receive',
      place: each.toPlace,
      date,
      time,
    };
    return [
      { ...half, ...unmatched, half: 'withdrawal', sats, feeSats, refs: [sent, ...others] },
      { ...half, ...deposit, half: 'deposit', feeSats: 0, refs: [arrived] },
    ];
  });
}

function mayHaveSent(withdrawal, deposit, [soonest, latest]) {
  const delay = writtenMoment(deposit) - writtenMoment(withdrawal);
  // Within one place, only a move between two of its accounts has both halves at one time.
  if (withdrawal.place === deposit.place) return delay === 0;
  return Number.isNaN(delay) ? latest === Infinity : delay >= soonest && delay <= latest;
}

const isExact = (withdrawal, deposit) => withdrawal.sats === deposit.sats;

function isShortByAFee({ sats, feeSats }, deposit) {
  const kept = sats - deposit.sats;
  if (feeSats > 0) return kept === feeSats;
  return kept > 0 && kept <= Math.min(UNSTATED_FEE.sats, UNSTATED_FEE.share * sats);
}

const asOneTransfer = (withdrawal, deposit) => ({
  ...withdrawal,
  type: 'transfer',
  half: null,
  toPlace: deposit.place,
  sats: deposit.sats,
  feeSats: withdrawal.feeSats || withdrawal.sats - deposit.sats,
  note: withdrawal.note || deposit.note,
  refs: [withdrawal.refs[0], deposit.refs[0], ...withdrawal.refs.slice(1)]
    .filter(Boolean)
    .slice(0, MAX_REFS),
  pair: [withdrawal.sats, withdrawal.feeSats, deposit.date, deposit.time],
});

/** The transfer that each matching withdrawal and deposit make, under the ids of both. */
function pairHalves(transactions) {
  const withdrawals = transactions.filter(({ half }) => half === 'withdrawal');
  const take = shelf(withdrawals, ({ date }) => date);
  const deposits = withdrawals.length > 0 ? transactions.filter(isDeposit) : [];
  const transfers = new Map();

  const searches = cross(DELAYS_MS, [isExact, isShortByAFee]);
  for (const [delays, amountsFit] of searches) {
    for (const deposit of deposits.filter(({ id }) => !transfers.has(id))) {
      const fits = (other) => amountsFit(other, deposit) && mayHaveSent(other, deposit, delays);
      const withdrawal = WITHDRAWAL_DAYS.reduce(
        (found, days) => found ?? take(shiftDate(deposit.date, days), fits),
        undefined,
      );
      if (!withdrawal) continue;
      const transfer = asOneTransfer(withdrawal, deposit);
      transfers.set(withdrawal.id, transfer).set(deposit.id, transfer);
    }
  }
  return transfers;
}

/** For each source, at each transaction, the coins that nothing later needs to find there. */
function spareCoins(ordered, sources) {
  const balances = new Map();
  const spare = new Map(sources.map((source) => [source, []]));
  for (const transaction of ordered) {
    moveCoins(balances, transaction);
    for (const [source, held] of spare) held.push(balances.get(source) ?? 0);
  }
  for (const held of spare.values()) {
    for (let at = held.length - 2; at >= 0; at--) held[at] = Math.min(held[at], held[at + 1]);
  }
  return spare;
}

/** The parts of each lone deposit, by its id: transfers as far as coins cover it, the rest received. */
function coverDeposits(ordered, places, idOfPart) {
  const partial = places.filter(({ kind }) => kind === 'tradesOnly').map(({ name }) => name);
  const sources = [UNNAMED_WALLET, null, ...partial];
  const spare = spareCoins(ordered, sources);
  const drawn = new Map(sources.map((source) => [source, 0]));
  const covered = new Map();

  ordered.forEach((deposit, at) => {
    if (!isDeposit(deposit)) return;
    const { draws, rest } = drawFrom(sources, deposit.sats, (source) =>
      source === deposit.place ? 0 : spare.get(source)[at] - drawn.get(source),
    );
    for (const { place, sats } of draws) drawn.set(place, drawn.get(place) + sats);
    const parts = [
      ...draws.map((draw) => ({ ...deposit, ...draw, type: 'transfer', toPlace: deposit.place })),
      ...(rest > 0 ? [{ ...deposit, sats: rest }] : []),
    ];
    covered.set(
      deposit.id,
      parts.map((part, index) => ({ ...part, id: idOfPart(deposit, index) })),
    );
  });
  return covered;
}

/**
 * Reads every half of a move anew, so that the order of the files makes no difference. Gives the
 * `transactions`, and by each half's id the `readings` that it became.
 */
export function settleMoves(reopened, places, idOfPart) {
  const transfers = pairHalves(reopened);
  const paired = reopened
    .filter((each) => !(isDeposit(each) && transfers.has(each.id)))
    .map((each) => transfers.get(each.id) ?? each);
  const covered = coverDeposits(inLedgerOrder(paired), places, idOfPart);
  return {
    transactions: paired.flatMap((each) => covered.get(each.id) ?? [each]),
    readingOf: (half) => covered.get(half.id) ?? [transfers.get(half.id) ?? half],
  };
}

/**
 * What the user may say that half of a move was. Each choice is the fields that it sets. One with a
 * `from` is a transfer from that place.
 */
export function choicesFor({ half, place }, places) {
  const others = places.map(({ name }) => name).filter((name) => name !== place);
  if (half === 'deposit') {
    return [
      ...others.map((from) => ({ type: 'transfer', from })),
      ...[null, 'reward', 'mining', 'pay', 'gift'].map((label) => ({ type: 'receive', label })),
      { type: 'buy' },
    ];
  }
  return [
    // It stays half of a move, so that the wallet's own file can still be matched with it.
    ...[...new Set([UNNAMED_WALLET, ...others])].map((toPlace) => ({
      type: 'transfer',
      toPlace,
      half,
    })),
    ...['spend', 'sell', 'give', 'lose'].map((type) => ({ type })),
  ];
}

export const readAs = (half, { from, ...fields }) => ({
  ...half,
  half: null,
  toPlace: null,
  ...fields,
  ...(from && { place: from, toPlace: half.place }),
});
