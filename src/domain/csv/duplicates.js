import { MINUTE_MS, shiftDate } from '@satlight/core/time';
import { group, sum } from 'd3-array';
import { lightFormat } from 'date-fns/lightFormat';

import { UNNAMED_WALLET } from '../ledger/places.js';
import {
  flowOf,
  isSwap,
  isTrade,
  MAX_REFS,
  moneyOf,
  packTransaction,
} from '../ledger/transaction.js';
import { FURTHEST_ZONE_MS, writtenMoment } from './dates.js';

// A buy logged by hand at the day's close differs this much from the same buy in a statement.
const NEAR = { sats: 0.05, money: 0.02 };
// Two files of one service differ only by a fee in BTC.
const SAME_FILLS = 0.005;
const ZONE_STEP_MS = 30 * MINUTE_MS;

const FINGERPRINTS = 2 ** 45 - 55;

/** Nine characters that stand for a text. Two of a full ledger's clash once in 300,000 ledgers. */
function fingerprint(text) {
  let hash = 0;
  for (let at = 0; at < text.length; at++) hash = (hash * 251 + text.charCodeAt(at)) % FINGERPRINTS;
  return hash.toString(36);
}

/**
 * Returns `refsOf(transaction, id)`, by which a later import knows a row: from the service's id, or
 * else from its figures. Rows that look alike are told apart by number, but one with a repeated id
 * and amount has none, since two exports were joined where they overlap.
 */
export function refMaker({ name, kind, knowsBtcFees }) {
  const seen = new Map();
  const countOf = (key) => seen.set(key, (seen.get(key) ?? 0) + 1).get(key);

  return (transaction, id) => {
    const { date, time, sats, price } = transaction;
    const key = `${name} ${flowOf(transaction) > 0} ${date} ${id || `${time} ${sats} ${price}`}`;
    // One payment of a wallet can have two equal parts.
    if (id && kind !== 'wallet' && countOf(`${key} ${time} ${sats}`) > 1) return undefined;
    const numbered = `${key} #${countOf(key)}`;
    return [numbered, ...(knowsBtcFees ? [`${numbered} exact`] : [])].map(fingerprint);
  };
}

// Enough for any real day, and it keeps a day of thousands of trades from being searched in full.
const MOST_COMPARED = 50;

/**
 * Returns `take(key, fits)`, which finds the earliest of the items under a key that fits, and
 * takes it out so that it is never found twice.
 */
export function shelf(items, keyOf) {
  const byKey = group([...items].reverse(), keyOf);
  return (key, fits = () => true) => {
    const candidates = byKey.get(key) ?? [];
    const stop = Math.max(0, candidates.length - MOST_COMPARED);
    for (let at = candidates.length - 1; at >= stop; at--) {
      if (fits(candidates[at])) return candidates.splice(at, 1)[0];
    }
    return undefined;
  };
}

/** A transaction's coins as they come 'in' or go 'out' of a place. A whole transfer has both ends. */
function endsOf(of) {
  const out = { of, way: 'out', place: of.place, sats: of.sats + of.feeSats };
  if (flowOf(of) > 0) return [{ ...out, way: 'in' }];
  const isWhole = of.type === 'transfer' && !of.half;
  return isWhole ? [out, { of, way: 'in', place: of.toPlace, sats: of.sats }] : [out];
}

const within = (share, a, b) => Math.abs(a - b) <= share * Math.max(a, b);
const isByHand = ({ of }) => of.refs.length === 0;
const isExchange = ({ of }) => isTrade(of) || isSwap(of);

/** A tracker may write `Kraken Pro` for Kraken. */
function mayBeOnePlace(...ends) {
  if (ends.some(({ place }) => place === null || place === UNNAMED_WALLET)) return true;
  const [a, b] = ends.map(({ place }) => place.toLowerCase());
  return a.includes(b) || b.includes(a);
}

/** A buy logged straight into a wallet is that wallet's deposit. Elsewhere the two are apart. */
const mayBeOneEvent = (a, b) =>
  isExchange(a) === isExchange(b)
    ? mayBeOnePlace(a, b)
    : a.place !== null && a.place === b.place && isByHand(b);

/** One moment, as clocks in two time zones may show it. A transfer's ends have times of their own. */
function mayBeOneMoment({ of: a }, { of: b }) {
  const gap = Math.abs(writtenMoment(a) - writtenMoment(b));
  if ([a, b].some(({ type, half }) => type === 'transfer' && !half))
    return !(gap > FURTHEST_ZONE_MS);
  if (Number.isNaN(gap)) return a.date === b.date;
  return gap <= FURTHEST_ZONE_MS && (gap + MINUTE_MS) % ZONE_STEP_MS <= 2 * MINUTE_MS;
}

/** Only what was entered by hand, or has no time, is inexact. */
function looksAlike(a, b) {
  const isRough = (end) => isByHand(end) || end.of.time === null;
  if (!mayBeOneEvent(a, b) || !(isRough(a) || isRough(b))) return false;
  if (within(NEAR.sats, a.sats, b.sats)) return true;
  const [paid, logged] = [moneyOf(a.of), moneyOf(b.of)];
  return a.of.currency === b.of.currency && paid > 0 && within(NEAR.money, paid, logged);
}

const figuresKey = ({ way, of: { type, date, sats, price, fee, currency } }) =>
  `${way} ${type} ${date} ${sats} ${price?.toFixed(2)} ${fee.toFixed(2)} ${currency}`;

const dayKey = ({ way, of }, date = of.date) => `${way} ${date}`;
const amountKey = (end, date) => `${dayKey(end, date)} ${end.sats}`;
const daysAround = ({ of: { date } }) => [date, shiftDate(date, -1), shiftDate(date, 1)];

/** An evening's buy is logged on its local day, while a statement in UTC has it on the next. */
const localDay = ({ of }, { localTime, handmade }) =>
  of.time === null || localTime || handmade
    ? of.date
    : lightFormat(writtenMoment(of), 'yyyy-MM-dd');

/**
 * The ways to find a row's twin, surest first. The ledger's ends are filed under `key`, and a row's
 * are looked for under its own or under `keys`.
 */
const searchesFor = (layout) => [
  ...(layout.own
    ? [{ sure: 'same', key: ({ way, of }) => way + JSON.stringify(packTransaction(of).slice(1)) }]
    : []),
  { sure: 'same', finder: refFinder },
  {
    sure: 'same',
    key: figuresKey,
    fits: (a, b) => (isByHand(a) || isByHand(b)) && mayBeOnePlace(a, b),
  },
  {
    sure: 'near',
    key: amountKey,
    keys: (end) => daysAround(end).map((date) => amountKey(end, date)),
    fits: (a, b) => mayBeOneEvent(a, b) && mayBeOneMoment(a, b),
  },
  { sure: 'near', finder: fillsFinder },
  {
    sure: 'near',
    key: dayKey,
    keys: (end) => [dayKey(end, localDay(end, layout))],
    fits: looksAlike,
  },
  { sure: 'near', key: dayKey, fits: looksAlike },
  {
    sure: 'maybe',
    key: amountKey,
    fits: (a, b) => isExchange(a) === isExchange(b) && mayBeOneMoment(a, b),
  },
  {
    sure: 'maybe',
    key: dayKey,
    keys: (end) => daysAround(end).map((date) => dayKey(end, date)),
    fits: (a, b) => isByHand(b) && looksAlike(a, b),
  },
];

function refFinder(ends) {
  const take = shelf(
    ends.flatMap((end) => end.of.refs.map((ref) => ({ end, key: end.way + ref }))),
    ({ key }) => key,
  );
  return ({ way, of }) => take(way + of.refs[0])?.end;
}

/** A file may list each fill of an order, where another file or a hand entry has their sum. */
function fillsFinder(ends, _search, sought) {
  const momentKey = ({ way, of }) => `${way} ${of.date} ${of.time}`;
  const satsOf = (some = []) => sum(some, ({ sats }) => sats);
  const atMoment = group(ends, momentKey);
  const takeByHand = shelf(ends.filter(isByHand), (end) => dayKey(end));
  const twins = new Map();

  for (const [key, fills] of group(
    sought.filter(({ of }) => of.time !== null),
    momentKey,
  )) {
    const [order, sats] = [fills[0], satsOf(fills)];
    const isTheirSum = (end) => within(NEAR.sats, sats, end.sats) && mayBeOneEvent(order, end);
    const others = within(SAME_FILLS, sats, satsOf(atMoment.get(key)))
      ? atMoment.get(key)
      : [fills.length > 1 && takeByHand(dayKey(order), isTheirSum)];
    if (others[0] && mayBeOneEvent(order, others[0]))
      twins.set(key, Object.assign(others[0], { isPart: fills.length + others.length > 2 }));
  }
  return (end) => twins.get(momentKey(end));
}

function keyFinder(ends, { key, keys = (end) => [key(end)], fits = () => true }) {
  const take = shelf(ends, (end) => key(end));
  return (end) =>
    keys(end).reduce((found, each) => found ?? take(each, (other) => fits(end, other)), undefined);
}

/**
 * For each of a file's rows that the ledger may already have, by the row's id: its `twin`, and how
 * `sure` that is. 'same' is certain, 'near' is likely, and 'maybe' is only worth a look.
 */
export function findTwins(rows, transactions, layout) {
  const twins = new Map();
  const free = new Set(transactions.flatMap(endsOf));
  let sought = rows.flatMap(endsOf);

  for (const { sure, finder = keyFinder, ...search } of searchesFor(layout)) {
    if (free.size === 0 || sought.length === 0) break;
    const find = finder([...free], search, sought);
    for (const end of sought) {
      const found = !twins.has(end.of.id) && find(end);
      if (!found) continue;
      free.delete(found);
      twins.set(end.of.id, { twin: found.of, sure, isPart: found.isPart });
    }
    sought = sought.filter(({ of }) => !twins.has(of.id));
  }
  return twins;
}

/**
 * The one transaction that a row and its twin become. A service's figures replace those typed by
 * hand, and a whole move replaces half of one. The note and the place in a plan always stay, and so
 * does a day that differs from the file's only by the time zone.
 */
export function merged(row, { twin, isPart }, layout) {
  if (layout.own || row.refs.every((ref) => twin.refs.includes(ref))) return twin;
  const refs = [...new Set([...twin.refs, ...row.refs])].slice(0, MAX_REFS);
  const isRough = twin.refs.length === 0 || twin.place === null;
  const knowsMore = twin.half
    ? !row.half && !isTrade(row)
    : isTrade(twin) && isTrade(row) && !layout.handmade && (isRough || layout.knowsBtcFees);
  if (isPart || !knowsMore) return { ...twin, refs };

  const { id, note, dcaPlanId, date, time } = twin;
  const keepsItsDay =
    date !== row.date && (dcaPlanId !== null || date === localDay({ of: row }, layout));
  return {
    ...row,
    id,
    refs,
    dcaPlanId,
    note: note || row.note,
    place: row.type === 'transfer' ? row.place : (twin.place ?? row.place),
    ...(keepsItsDay && { date, time }),
  };
}
