import { toAmount } from '@satlight/core/exact';
import { daysBetween, shiftDate } from '@satlight/core/time';
import { range } from 'd3-array';

import { settledIn } from '../ledger/replay.js';
import { flowOf, INCOME_LABELS, isGivenOrLost } from '../ledger/transaction.js';
import { matchLots, split } from './lots.js';
import { matchByUkRules, UK_MATCH_DAYS } from './ukRules.js';

export const METHODS = ['average', 'fifo', 'lifo', 'hifo', 'uk'];

/** The days, as MM-DD, on which countries start a tax year. */
export const YEAR_STARTS = ['01-01', '03-01', '04-01', '04-06', '07-01'];

/** Each transaction, and each network fee, with its `money` in the report's currency. */
function eventsOf(transactions, currency, rateOf) {
  const events = [];
  function add(transaction) {
    const { id, type, label, date, sats, place, toPlace } = transaction;
    const flow = flowOf(transaction);
    const money = flow === 0 ? 0n : settledIn(currency, transaction, rateOf);
    events.push({ id, type, label, date, sats, place, toPlace, flow, money });
  }
  for (const transaction of transactions) {
    add(transaction);
    if (transaction.feeSats > 0)
      add({ ...transaction, type: 'fee', sats: transaction.feeSats, fee: 0 });
  }
  return events;
}

/**
 * Matches a whole ledger's outgoing coins with their cost. While some transactions are `waiting`
 * for a price or a rate there is no more than that count, since a part would mislead.
 */
export function matchGains(transactions, { currency, rateOf, ...choices }) {
  const events = eventsOf(transactions, currency, rateOf);
  const waiting = new Set(events.filter(({ money }) => money === null).map(({ id }) => id)).size;
  if (waiting > 0) return { waiting };
  return {
    waiting,
    received: events.filter(({ type }) => type === 'receive'),
    ...(choices.method === 'uk' ? matchByUkRules(events) : matchLots(events, choices)),
  };
}

// As text, 29 February has an anniversary in every year.
const anniversaryOf = (date) => `${Number(date.slice(0, 4)) + 1}${date.slice(4)}`;

/** Tax offices ask for a sale after the anniversary, and never count 365 days. */
const isOverAYear = (acquired, date) => date > anniversaryOf(acquired);

/** The first day on which coins have been held for over a year. */
const overAYearFrom = (acquired) => shiftDate(anniversaryOf(acquired).replace('02-29', '02-28'), 1);

/** The tax year that starts in `year`. */
export function taxYear(year, start) {
  const name = start === '01-01' ? String(year) : `${year}–${String(year + 1).slice(2)}`;
  return { year, name, from: `${year}-${start}`, to: shiftDate(`${year + 1}-${start}`, -1) };
}

/** The tax years that cover two dates and all between, the latest first. */
export function taxYearsBetween(first, last, start) {
  const yearOf = (date) => Number(date.slice(0, 4)) - Number(date.slice(5) < start);
  return range(yearOf(last), yearOf(first) - 1, -1).map((year) => taxYear(year, start));
}

/** An outgoing event's parts, each with its share of the proceeds and how long it was held. */
function partsOf({ date, sats, money, parts }) {
  const unshared = { sats, cost: money };
  return parts.map(({ acquired, sats, cost }) => ({
    acquired,
    sats,
    cost,
    proceeds: split(unshared, sats),
    daysHeld: acquired && daysBetween(acquired, date),
    overAYear: acquired && isOverAYear(acquired, date),
  }));
}

const total = (items, key) => items.reduce((units, item) => units + item[key], 0n);

function sumsOf(parts) {
  const [proceeds, cost] = [total(parts, 'proceeds'), total(parts, 'cost')];
  return { proceeds: toAmount(proceeds), cost: toAmount(cost), gain: toAmount(proceeds - cost) };
}

const itemOf = ({ flow, money, toPlace, parts, ...event }) => ({
  ...event,
  ...sumsOf(parts),
  parts: parts.map((part) => ({ ...part, ...sumsOf([part]) })),
});

/**
 * One tax year of matched gains: its `totals`, and the `disposals`, `income` and `gifts` behind
 * them. The proceeds of coins given or lost are their market value, and count in no gain.
 */
export function reportFor({ outgoing, received }, { from, to }, today) {
  const inYear = ({ date }) => date >= from && date <= to;
  const events = outgoing.filter(inYear).map((event) => ({ ...event, parts: partsOf(event) }));
  const gifts = events.filter(isGivenOrLost);
  const disposals = events.filter((event) => !isGivenOrLost(event));
  const income = received.filter((event) => inYear(event) && INCOME_LABELS.includes(event.label));
  const sold = disposals.flatMap(({ parts }) => parts);
  const stillOpenFrom = shiftDate(today, -UK_MATCH_DAYS);

  return {
    totals: {
      ...sumsOf(sold),
      overAYear: sumsOf(sold.filter(({ overAYear }) => overAYear)).gain,
      upToAYear: sumsOf(sold.filter(({ overAYear }) => overAYear === false)).gain,
      income: toAmount(total(income, 'money')),
      gifts: sumsOf(gifts.flatMap(({ parts }) => parts)),
    },
    // A buy that is yet to come could still be matched with one of these sales.
    provisional: disposals.some(
      ({ date, rules }) => date >= stillOpenFrom && rules?.includes('pool'),
    ),
    disposals: disposals.map(itemOf),
    gifts: gifts.map(itemOf),
    income: income.map(({ flow, money, toPlace, ...event }) => ({
      ...event,
      value: toAmount(money),
    })),
  };
}

/** The lots still held, oldest first, each with whether it is `overAYear` old today. */
export const lotsHeld = ({ lots }, today) =>
  lots.map(({ acquired, sats, cost, place }) => ({
    acquired,
    sats,
    place,
    cost: toAmount(cost),
    overAYear: acquired && isOverAYear(acquired, today),
    overAYearFrom: acquired && overAYearFrom(acquired),
  }));
