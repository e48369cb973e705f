import { HISTORY_START } from '@satlight/core/candles';
import { median } from '@satlight/core/quote';
import { lastDateOf, toDailySeries, valueOn } from '@satlight/core/series';
import { daysBetween, shiftDate, utcDate } from '@satlight/core/time';

import { now } from '../clock.js';
import { couldFollow, mostlySound, withoutSpikes } from '../feeds/plausible.js';

// Sources revise their latest figures, and may have none for a week.
const LAG_DAYS = 14;
const LONGEST_HOLIDAY_DAYS = 5;

/** The last few days, as the `{ from, to }` of a request. */
export function recentDates(days = LAG_DAYS) {
  const to = utcDate(now());
  return { from: shiftDate(to, -days), to };
}

/**
 * Of a reply's `{ date, value }` points, the sound ones on the dates asked for, oldest first. Throws
 * if they stop long before today. A series that can fall below zero gives its `floor`.
 */
export function pointsWithin({ from, to, floor }, points) {
  const within = points
    .filter(({ date }) => date >= from && date <= to)
    .sort((a, b) => daysBetween(b.date, a.date));
  const sound = mostlySound(withoutSpikes(within, 'value', floor), within);
  if (daysBetween(sound.at(-1).date, to) > LAG_DAYS) throw new Error('The figures are stale');
  return sound;
}

/** Lays points over a saved series. A holiday repeats the day before; a longer hole stays as saved. */
export function extendSeries(saved, points) {
  const fetched = toDailySeries(points);
  if (!saved) return fetched;
  const holes = points
    .map(({ date }, at) => [date, points[at + 1]?.date])
    .filter(([date, next]) => daysBetween(date, next) > LONGEST_HOLIDAY_DAYS);
  const isKnown = ({ date }) => !holes.some(([after, before]) => date > after && date < before);
  return toDailySeries([...pointsOf(saved), ...pointsOf(fetched).filter(isKnown)]);
}

const pointsOf = ({ start, values }) =>
  values.map((value, day) => ({ date: shiftDate(start, day), value }));

/**
 * What to ask the sources of a daily series, and how to check their reply. That is only the end of
 * the saved series, except at a `recheck`, when the whole history is fetched again.
 */
export function seriesRequest({ saved, ageMs, recheck }, subject) {
  const from = saved && !recheck ? shiftDate(lastDateOf(saved), -LAG_DAYS) : HISTORY_START;
  const request = { ...subject, from, to: utcDate(now()) };

  function accept(points) {
    const sound = pointsWithin(request, points);
    if (!saved) return sound;
    const savedUpTo = lastDateOf(saved);
    const ratios = sound
      .filter(({ date }) => date >= saved.start && date <= savedUpTo)
      .map(({ date, value }) => value / valueOn(saved, date));
    if (!couldFollow(median(ratios), 1, ageMs)) throw new Error('The saved days read otherwise');
    return sound;
  }
  return [request, accept];
}

/** Brings a feed's daily series up to date from the first source that gives a sound reply. */
export async function refreshSeries(ask, last, { sources, method, ...subject }) {
  const { source, value } = await ask.first(sources, method, ...seriesRequest(last, subject));
  return { ...extendSeries(last.saved, value), source: source.name };
}
