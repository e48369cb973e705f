import { shiftDate } from '@satlight/core/time';
import { group } from 'd3-array';

import { split } from './lots.js';

export const UK_MATCH_DAYS = 30;

const pooled = (events) =>
  events.reduce((all, { sats, money }) => ({ sats: all.sats + sats, cost: all.cost + money }), {
    sats: 0,
    cost: 0n,
  });

/** Matches as much of a day's sales as it can with coins from `source`. */
function match(day, source, rule) {
  const sats = Math.min(day.unmatched, source.sats);
  if (sats === 0) return;
  day.unmatched -= sats;
  day.sold.cost += split(source, sats);
  day.rules.add(rule);
}

/**
 * As `matchLots`, by HMRC's rules: a day's sales are one, and take that day's buys, then the buys
 * of the next 30 days, then the section 104 pool. Pooled coins have no date of their own.
 */
export function matchByUkRules(events) {
  const days = [...group(events, ({ date }) => date)].map(([date, ofDay]) => {
    const outgoing = ofDay.filter(({ flow }) => flow < 0);
    const { sats } = pooled(outgoing);
    const bought = pooled(ofDay.filter(({ flow }) => flow > 0));
    return { date, outgoing, bought, sold: { sats, cost: 0n }, unmatched: sats, rules: new Set() };
  });
  for (const day of days) match(day, day.bought, 'same day');

  const pool = { sats: 0, cost: 0n };
  days.forEach((day, index) => {
    pool.sats += day.bought.sats;
    pool.cost += day.bought.cost;
    if (day.unmatched === 0) return;
    const lastDay = shiftDate(day.date, UK_MATCH_DAYS);
    for (let later = index + 1; days[later]?.date <= lastDay; later++)
      match(day, days[later].bought, 'next 30 days');
    match(day, pool, 'pool');
  });

  return {
    outgoing: days.flatMap(({ outgoing, sold, rules }) =>
      outgoing.map((event) => ({
        ...event,
        rules: [...rules],
        parts: [{ acquired: null, sats: event.sats, cost: split(sold, event.sats) }],
      })),
    ),
    lots: pool.sats > 0 ? [{ ...pool, acquired: null, place: null }] : [],
  };
}
