import { shiftDate, utcDate } from '@satlight/core/time';

import { buyDay, buyNumberOn } from './plan.js';

const daysFrom = (first, count) =>
  Array.from({ length: count }, (_, index) => shiftDate(first, index));

/** A daily plan's week up to today. A slower plan that is young shows its first seven. */
export function lastSevenBuyDays(plan, today) {
  const first = Math.max(buyNumberOn(plan, today) - 6, plan.every === 'day' ? -Infinity : 0);
  return Array.from({ length: 7 }, (_, step) => buyDay(plan, first + step));
}

/** The first day of a date's month, or of the month `step` away. */
export function monthOf(date, step = 0) {
  const [year, month] = date.split('-').map(Number);
  return utcDate(Date.UTC(year, month - 1 + step));
}

/** The whole weeks that cover a month. `firstWeekday` is 0 for Sunday. */
export function weeksOf(month, firstWeekday) {
  const weeks = [];
  let start = shiftDate(month, -((new Date(month).getUTCDay() - firstWeekday + 7) % 7));
  for (; start < monthOf(month, 1); start = shiftDate(start, 7)) weeks.push(daysFrom(start, 7));
  return weeks;
}
