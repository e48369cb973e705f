import { groups, sort, sum } from 'd3-array';

const ORDERS = {
  largest: ({ btc }) => -btc,
  smallest: ({ btc }) => btc,
  name: ({ name }) => name.toLowerCase(),
};

const isCalled = ({ name, ticker, aliases }, search) =>
  [name, ticker, ...aliases].some((text) => text?.toLowerCase().includes(search));

/** The holders that fit every filter given. */
export function chooseHolders(holders, { search = '', order = 'largest', ...filters }) {
  const wanted = Object.entries(filters).filter(([, value]) => value);
  const fits = (holder) =>
    wanted.every(([field, value]) => holder[field] === value) &&
    isCalled(holder, search.trim().toLowerCase());
  return sort(holders.filter(fits), ORDERS[order]);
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
