import { totalOf } from '@satlight/core/exact';
import { toUsd } from '@satlight/core/money';
import { shiftDate } from '@satlight/core/time';

import { figuresAt, replay } from '../ledger/replay.js';
import { coversDay, isPausedOn, plannedBy } from './plan.js';

const buysOf = (plan, transactions) =>
  transactions.filter(({ type, dcaPlanId }) => type === 'buy' && dcaPlanId === plan.id);

/** Buys in no plan, on days that this one lacks, of half to twice its amount. */
function uncountedBuys(plan, transactions, rateOf, isOpen) {
  return transactions.filter((trade) => {
    if (trade.type !== 'buy' || trade.dcaPlanId !== null || !isOpen(trade.date)) return false;
    const share = toUsd(totalOf(trade), rateOf(trade.currency, trade.date)) / plan.dailyUsd;
    return share >= 0.5 && share <= 2;
  });
}

/** A plan's logged buys against what was planned. Dollars are null while a buy waits for a rate. */
export function progressOf(plan, transactions, rateOf, today) {
  const buys = buysOf(plan, transactions);
  const { sats, cost: loggedUsd } = figuresAt(replay(buys, 'USD', rateOf), null);
  const planned = plannedBy(plan, today);
  const loggedDays = new Set(buys.map(({ date }) => date));
  const comparable = loggedUsd !== null && planned.plannedUsd > 0;
  const isOpen = (date) => ['missed', 'due'].includes(markOf(plan, loggedDays, date, today));

  return {
    ...planned,
    sats,
    loggedUsd,
    buyCount: buys.length,
    loggedDays,
    uncounted: uncountedBuys(plan, transactions, rateOf, isOpen),
    // Neither a pause nor a new amount may take away a day already bought.
    nextOpenDay: loggedDays.has(today) ? shiftDate(today, 1) : today,
    earliestChange: [plan.startDate, ...[...loggedDays].map((day) => shiftDate(day, 1))]
      .sort()
      .at(-1),
    adherencePct: comparable ? (100 * loggedUsd) / planned.plannedUsd : null,
  };
}

/** How a calendar marks a day: 'logged', 'due', 'missed', 'paused' or 'outside' the plan so far. */
export function markOf(plan, loggedDays, date, today) {
  if (loggedDays.has(date)) return 'logged';
  if (date > today || !coversDay(plan, date)) return 'outside';
  if (isPausedOn(plan, date)) return 'paused';
  return date === today ? 'due' : 'missed';
}
