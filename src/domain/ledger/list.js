import { groups, sum } from 'd3-array';

import { isGivenOrLost, isSwap, satsChange } from './transaction.js';

const ofType =
  (...types) =>
  ({ type }) =>
    types.includes(type);

export const TYPE_FILTERS = {
  Buys: ofType('buy'),
  'Plan buys': ({ dcaPlanId }) => dcaPlanId !== null,
  Sells: ofType('sell'),
  Transfers: ofType('transfer', 'fee'),
  Received: ofType('receive'),
  Spent: ofType('spend'),
  Swaps: isSwap,
  'Given or lost': isGivenOrLost,
};

export const NO_FILTER = { search: '', types: [], places: [] };

/** Those of any chosen type, at any chosen place, whose `textOf` has every word of the search. */
export function filtered(transactions, { search, types, places }, textOf) {
  const words = search.toLowerCase().split(/\s+/).filter(Boolean);
  const anyOf = (chosen, test) => chosen.length === 0 || chosen.some(test);
  return transactions.filter(
    (each) =>
      anyOf(types, (title) => TYPE_FILTERS[title](each)) &&
      anyOf(places, (name) => name === each.place || name === each.toPlace) &&
      words.every((word) => textOf(each).includes(word)),
  );
}

/** A list's items, newest first: each `month` with its change in `sats`, then its transactions. */
export const byMonth = (transactions) =>
  groups([...transactions].reverse(), ({ date }) => date.slice(0, 7)).flatMap(([month, all]) => [
    { key: month, month: `${month}-01`, sats: sum(all, satsChange) },
    ...all.map((transaction, index) => ({
      key: transaction.id,
      transaction,
      first: index === 0,
      last: index === all.length - 1,
    })),
  ]);
