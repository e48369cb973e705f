import { costOfPart } from '@satlight/core/exact';
import TinyQueue from 'tinyqueue';

import { drawFrom, sourcesFor } from '../ledger/places.js';

const oldestFirst = (a, b) => a.rank - b.rank;

// The average method takes its cost from the whole store, and only its dates from the oldest lots.
const NEXT_LOT = {
  average: oldestFirst,
  fifo: oldestFirst,
  lifo: (a, b) => b.rank - a.rank,
  hifo: (a, b) => b.unitCost - a.unitCost || oldestFirst(a, b),
};

/** Takes `sats` out of a `{ sats, cost }`, and returns their share of its cost. */
export function split(whole, sats) {
  const cost = costOfPart(whole, sats);
  whole.sats -= sats;
  whole.cost -= cost;
  return cost;
}

function put(store, lot) {
  store.lots.push(lot);
  store.arrivals.push(lot);
  store.sats += lot.sats;
  store.cost += lot.cost;
}

function take(store, sats, method) {
  const parts = [];
  for (let rest = sats; rest > 0; rest -= parts.at(-1).sats) {
    const lot = store.lots.peek();
    const part = { ...lot, sats: Math.min(rest, lot.sats) };
    const ownCost = split(lot, part.sats);
    part.cost = method === 'average' ? costOfPart(store, part.sats) : ownCost;
    store.sats -= part.sats;
    store.cost -= part.cost;
    if (lot.sats === 0) store.lots.pop();
    parts.push(part);
  }
  return parts;
}

/** A store's lots with coins left. Emptying its queue instead would sort them all by the method. */
function lotsLeft(store, method, place) {
  const lots = store.arrivals.filter(({ sats }) => sats > 0).sort(oldestFirst);
  return lots.map(({ rank, acquired, sats, cost }) => ({
    rank,
    acquired,
    sats,
    cost: method === 'average' ? split(store, sats) : cost,
    place,
  }));
}

/**
 * Matches each outgoing event with the lots that it uses up, over all places or `perPlace`. Gives
 * the `outgoing` events with their `parts`, each `{ acquired, sats, cost }`, and the `lots` left.
 */
export function matchLots(events, { method, perPlace }) {
  const stores = new Map();
  const keyOf = (place) => (perPlace ? place : null);
  function storeAt(place) {
    if (!stores.has(place))
      stores.set(place, {
        lots: new TinyQueue([], NEXT_LOT[method]),
        arrivals: [],
        sats: 0,
        cost: 0n,
      });
    return stores.get(place);
  }

  // Where a record is missing, the coins that a place lacks must have come from another.
  const takeAt = (place, sats) =>
    drawFrom(
      [...sourcesFor(place), ...stores.keys()],
      sats,
      (source) => stores.get(source)?.sats ?? 0,
    ).draws.flatMap((draw) => take(stores.get(draw.place), draw.sats, method));

  const outgoing = [];
  events.forEach((event, rank) => {
    const { flow, date: acquired, sats, money: cost } = event;
    const place = keyOf(event.place);
    if (flow > 0)
      put(storeAt(place), { rank, acquired, sats, cost, unitCost: Number(cost) / sats });
    else if (flow < 0) outgoing.push({ parts: takeAt(place, sats), ...event });
    else if (perPlace) for (const lot of takeAt(place, sats)) put(storeAt(event.toPlace), lot);
  });

  const lots = [...stores].flatMap(([place, store]) => lotsLeft(store, method, place));
  return { outgoing, lots: lots.sort(oldestFirst) };
}
