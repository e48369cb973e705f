import { ascending, group, sum } from 'd3-array';

import { flowOf, satsChange } from './transaction.js';

const incomingFirst = (a, b) => flowOf(b) - flowOf(a);
const byTime = (a, b) => ascending(a.time, b.time) || incomingFirst(a, b);

/**
 * The first of these transactions, in the order given, that takes more than was held, as
 * `{ id, type, date, held, taken }`, or null if none does. `missing` is the least that an earlier
 * buy must add to cover it and every later one.
 */
export function findShortfall(ordered, heldAtFirst = 0) {
  let [held, missing, first] = [heldAtFirst, 0, null];
  for (const transaction of ordered) {
    const { id, type, date, sats, feeSats } = transaction;
    const taken = feeSats + (flowOf(transaction) > 0 ? -sats : sats);
    if (taken > held) first ??= { id, type, date, held, taken };
    missing = Math.max(missing, taken - held);
    held += satsChange(transaction);
  }
  return first && { ...first, missing };
}

function orderOfDay(day, held) {
  if (day.length === 1) return day;
  const timed = day.every(({ time }) => time !== null);
  return timed && !findShortfall(day.sort(byTime), held) ? day : day.sort(incomingFirst);
}

/**
 * Oldest first. A day goes by time if all its transactions have one and none then takes more than
 * is held. Otherwise its incoming coins come first.
 */
export function inLedgerOrder(transactions) {
  const days = [...group(transactions, ({ date }) => date)].sort(([a], [b]) => ascending(a, b));
  const ordered = [];
  let held = 0;
  for (const [, day] of days) {
    for (const transaction of orderOfDay(day, held)) ordered.push(transaction);
    held += sum(day, satsChange);
  }
  return ordered;
}
