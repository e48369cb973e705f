import { groups, sort, sum } from 'd3-array';

const ORDERS = {
  largest: ({ btc }) => -btc,
  smallest: ({ btc }) => btc,
  name: ({ name }) => name.toLowerCase(),
};

// What people type around a name, as in "Tesla, Inc." and "NASDAQ: MSTR".
const FILLER = /^(the|of|and|inc|corp|corporation|co|ltd|plc|government|stock|nasdaq|nyse)$/;
// A shorter search must start a word, or "US" would be found inside other names.
const FOUND_ANYWHERE_FROM = 4;

const wordsOf = (text) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/['’]s\b|[.\p{M}]/gu, '')
    .match(/[\p{L}\p{N}]+/gu) ?? [];

const namesOf = ({ name, ticker, aliases }) =>
  [name, ticker, ...aliases].filter(Boolean).map(wordsOf);

const isIn = (names, letters) =>
  names.some((words) =>
    letters.length >= FOUND_ANYWHERE_FROM
      ? words.join('').includes(letters)
      : words.some((_, start) => words.slice(start).join('').startsWith(letters)),
  );

/** Capitals, accents, signs, spaces and the order of words do not count. A whole name comes first. */
function searchHolders(holders, search) {
  const typed = wordsOf(search);
  const telling = typed.filter((word) => !FILLER.test(word));
  const words = telling.length > 0 ? telling : typed;
  const letters = words.join('');

  const fits = (names) => isIn(names, letters) || words.every((word) => isIn(names, word));
  return sort(
    holders.filter((holder) => fits(namesOf(holder))),
    (holder) => !namesOf(holder).some((name) => name.join('') === letters),
  );
}

/** The holders that fit every filter given. */
export function chooseHolders(holders, { search, order = 'largest', ...filters }) {
  const wanted = Object.entries(filters).filter(([, value]) => value);
  const fits = (holder) => wanted.every(([field, value]) => holder[field] === value);
  const chosen = sort(holders.filter(fits), ORDERS[order]);
  return search ? searchHolders(chosen, search) : chosen;
}

export const totalOf = (holders) => sum(holders, ({ btc }) => btc);

/** The sum for each region or sector, largest first. */
export const totalsBy = (holders, field) =>
  sort(
    groups(holders, (holder) => holder[field]).map(([name, members]) => ({
      name,
      members,
      btc: totalOf(members),
    })),
    ORDERS.largest,
  );

/** At most `count` totals, the smallest joined as "Other". */
export const withOther = (totals, count) =>
  totals.length <= count
    ? totals
    : [...totals.slice(0, count - 1), { name: 'Other', btc: totalOf(totals.slice(count - 1)) }];

/** A holder's place among its own kind. Equal holdings share a place. */
export function rankOf({ kind, btc }, holders) {
  const peers = chooseHolders(holders, { kind });
  return { place: peers.filter((peer) => peer.btc > btc).length + 1, of: peers.length };
}
