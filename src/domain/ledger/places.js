import { greatest, sum } from 'd3-array';
import { z } from 'zod';

import { flowOf, nameSchema } from './transaction.js';

/** Where a withdrawal goes until a file or the user says more. */
export const UNNAMED_WALLET = 'My wallet';

/**
 * The user holds the keys of a 'wallet', and a company those of a 'service'. Of a service that is
 * 'tradesOnly' we have seen no withdrawals, so its coins may have left since.
 */
export const PLACE_KINDS = ['wallet', 'service', 'tradesOnly'];

export const placeSchema = z.object({ name: nameSchema, kind: z.enum(PLACE_KINDS) });

const WALLET_NAME =
  /wallet|ledger|trezor|cold|sparrow|electrum|bitbox|bitkey|jade|passport|phoenix|muun|exodus|hardware|multisig|^bitcoin \(/i;

export const likelyKind = (name) => (WALLET_NAME.test(name) ? 'wallet' : 'service');

/** The places that the transactions name. Of two descriptions in `known`, the later one counts. */
export function placesInUse(transactions, known) {
  const kinds = new Map(known.map(({ name, kind }) => [name, kind]));
  const names = new Set();
  for (const { place, toPlace } of transactions) names.add(place).add(toPlace);
  names.delete(null);
  return [...names].map((name) => ({ name, kind: kinds.get(name) ?? likelyKind(name) }));
}

/** A name as the ledger already spells it, so that `kraken` is no second Kraken. */
export const knownName = (name, places) =>
  places.find((place) => place.name.toLowerCase() === name?.toLowerCase())?.name ?? name;

/**
 * Takes `sats` from the `sources` in turn, as far as each holds them. Gives the `draws`, each
 * `{ place, sats }`, and the `rest` that none of them covers.
 */
export function drawFrom(sources, sats, heldAt) {
  const draws = [];
  let rest = sats;
  for (const place of new Set(sources)) {
    const drawn = Math.min(rest, heldAt(place));
    if (drawn <= 0) continue;
    draws.push({ place, sats: drawn });
    rest -= drawn;
  }
  return { draws, rest };
}

/** A place that sends more than it has must have held coins whose whereabouts were never given. */
export const sourcesFor = (place) => [place, null, UNNAMED_WALLET];

/** Applies a transaction to a map of the sats at each place. */
export function moveCoins(balances, transaction) {
  const { place, toPlace, sats, feeSats } = transaction;
  const heldAt = (name) => balances.get(name) ?? 0;
  const add = (name, amount) => balances.set(name, heldAt(name) + amount);
  const flow = flowOf(transaction);

  if (flow > 0) return add(place, sats - feeSats);
  const { draws, rest } = drawFrom(sourcesFor(place), sats + feeSats, heldAt);
  for (const draw of draws) add(draw.place, -draw.sats);
  add(place, -rest);
  return flow === 0 ? add(toPlace, sats) : balances;
}

/**
 * Each place with its `sats`, fullest first, and the share of all coins that is in wallets. Coins
 * with no place come last, under the name null. A balance below zero shows that a record is missing,
 * and the share is then null.
 */
export function custodyOf({ transactions, places }) {
  const balances = transactions.reduce(moveCoins, new Map());
  const rows = places
    .map((place) => ({ ...place, sats: balances.get(place.name) ?? 0 }))
    .sort((a, b) => b.sats - a.sats);
  if (balances.get(null)) rows.push({ name: null, kind: null, sats: balances.get(null) });

  const heldIn = (some) => sum(some, ({ sats }) => Math.max(sats, 0));
  const ownSats = heldIn(rows.filter(({ kind }) => kind === 'wallet'));
  const isKnown = heldIn(rows) > 0 && rows.every(({ sats }) => sats >= 0);
  return { balances: rows, ownSats, ownPct: isKnown ? (100 * ownSats) / heldIn(rows) : null };
}

/** The place to offer: for incoming coins the last one entered by hand, for others the fullest. */
export function usualPlace(ledger, type) {
  if (flowOf({ type }) <= 0)
    return greatest(custodyOf(ledger).balances, ({ sats }) => sats)?.name ?? null;
  const last = ledger.transactions.findLast((each) => flowOf(each) > 0 && each.refs.length === 0);
  return last?.place ?? null;
}

/** The change that renames a place. Another place's name joins the two, and null removes it. */
export function placeChange({ transactions }, oldName, { name, kind }) {
  const renamed = (each) => (each === oldName ? name : each);
  const isNamedNow = oldName === UNNAMED_WALLET && name !== oldName;
  return {
    put: transactions
      .filter(({ place, toPlace }) => place === oldName || toPlace === oldName)
      .map((each) => ({
        ...each,
        place: renamed(each.place),
        toPlace: renamed(each.toPlace),
        // Two halves that now share a place would not be matched again.
        pair: renamed(each.place) === renamed(each.toPlace) ? null : each.pair,
        // Only the unnamed wallet covers deposits unasked, so those that it covered are now settled.
        half: isNamedNow && each.half === 'deposit' ? null : each.half,
      })),
    places: name === null ? [] : [{ name, kind }],
  };
}
