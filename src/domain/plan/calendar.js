import { shiftDate, utcDate } from '@satlight/core/time';

const daysFrom = (first, count) =>
  Array.from({ length: count }, (_, index) => shiftDate(first, index));

export const weekEndingOn = (date) => daysFrom(shiftDate(date, -6), 7);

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
