import { daysBetween, shiftDate } from './time.js';

/**
 * Packs `{ date, value }` points into a daily series, `{ start, values }`: one value for every
 * calendar day from `start`. A day with no point repeats the day before.
 */
export function toDailySeries(points) {
  const sorted = [...points].sort((a, b) => daysBetween(b.date, a.date));
  const start = sorted[0].date;
  const values = [];
  for (const { date, value } of sorted) {
    const day = daysBetween(start, date);
    while (values.length < day) values.push(values.at(-1));
    values[day] = value;
  }
  return { start, values };
}

export const lastDateOf = ({ start, values }) => shiftDate(start, values.length - 1);

/** The value of a date or the last one before it, never a later one. Null before the start. */
export function valueOn({ start, values }, date) {
  return values[Math.min(daysBetween(start, date), values.length - 1)] ?? null;
}

/** The mean of each value and those before it, `days` in all. It is NaN until there are enough. */
export function trailingMeans(values, days) {
  let sum = 0;
  return values.map((value, day) => {
    sum += value - (day < days ? 0 : values[day - days]);
    return day < days - 1 ? NaN : sum / days;
  });
}
