import { toAmount } from '@satlight/core/exact';
import { shiftDate } from '@satlight/core/time';

import { figuresAt, replay, settledIn } from '../ledger/replay.js';
import { buyDay, buyNumberOn, coversDay, isPausedOn, plannedBy } from './plan.js';

/** A weekly or monthly buy that is made late still stands for the buy day before it. */
const buyDayFor = (plan, date) => buyDay(plan, buyNumberOn(plan, date));

/** How a calendar marks a day: 'logged', 'due', 'missed', 'paused', 'ahead' or 'outside' the plan. */
export function markOf(plan, loggedDays, date, today) {
  if (loggedDays.has(date)) return 'logged';
  if (!coversDay(plan, date) || buyDayFor(plan, date) !== date) return 'outside';
  if (isPausedOn(plan, date)) return date > today ? 'outside' : 'paused';
  if (date > today) return 'ahead';
  return date === today ? 'due' : 'missed';
}

/**
 * A plan's logged buys against what was planned, in its currency. The money is null while a buy
 * waits for a rate. A plan buy counts by its day, so a plan that replaces another takes over its buys.
 */
export function progressOf(plan, transactions, rateOf, today) {
  const inSpan = transactions.filter(({ type, date }) => type === 'buy' && coversDay(plan, date));
  const buys = inSpan.filter(({ dcaPlanId }) => dcaPlanId !== null);
  const { sats, cost: logged } = figuresAt(replay(buys, plan.currency, rateOf), null);
  const { planned, ...days } = plannedBy(plan, today);
  const loggedDays = new Set(buys.map(({ date }) => buyDayFor(plan, date)));

  /** In no plan, for a day that this one lacks, and of half to twice its amount. */
  function mayCount(buy) {
    if (buy.dcaPlanId !== null) return false;
    const mark = markOf(plan, loggedDays, buyDayFor(plan, buy.date), today);
    const share = toAmount(settledIn(plan.currency, buy, rateOf) ?? 0n) / plan.amount;
    return ['missed', 'due'].includes(mark) && share >= 0.5 && share <= 2;
  }

  return {
    ...days,
    planned,
    logged,
    ahead: logged === null ? null : Math.round(logged - planned),
    adherencePct: logged !== null && planned > 0 ? (100 * logged) / planned : null,
    sats,
    buyCount: buys.length,
    loggedDays,
    uncounted: inSpan.filter(mayCount),
    // Neither a pause nor a new amount may take away a day already bought.
    nextOpenDay: loggedDays.has(today) ? shiftDate(today, 1) : today,
    earliestChange: buys.length > 0 ? shiftDate(buys.at(-1).date, 1) : plan.startDate,
  };
}
