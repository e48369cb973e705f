import { HISTORY_START } from '@satlight/core/candles';
import { lastDateOf, toDailySeries } from '@satlight/core/series';
import { shiftDate, utcDate } from '@satlight/core/time';

import { now } from '../clock.js';

// Sources revise their latest figures, and may have none for a week.
const OVERLAP_DAYS = 14;

/** The dates to ask for: everything at first, and after that only the end of the saved series. */
export const datesToFetch = (saved) => ({
  from: saved ? shiftDate(lastDateOf(saved), -OVERLAP_DAYS) : HISTORY_START,
  to: utcDate(now()),
});

/** Lays new points over a saved daily series, if there is one. A point dated tomorrow is left out. */
export function extendSeries(saved, points) {
  const today = utcDate(now());
  const fetched = toDailySeries(points.filter(({ date }) => date <= today));
  return saved ? toDailySeries([...pointsOf(saved), ...pointsOf(fetched)]) : fetched;
}

const pointsOf = ({ start, values }) =>
  values.map((value, day) => ({ date: shiftDate(start, day), value }));
