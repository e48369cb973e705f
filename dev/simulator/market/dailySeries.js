import { DAY_MS } from '@satlight/core/time';
import { bisector } from 'd3-array';

import { createWalk, datedPoints } from './walk.js';

const rowsUpTo = bisector(([day]) => day).right;

/**
 * One value for each day that `isOpen`, as `[day, value]` rows: the `recorded` rows and a walk on
 * from the last, or with none recorded, a walk through the landmarks. `oddDays` stand outside it.
 */
export function createDailySeries(options) {
  const {
    name,
    landmarks,
    volatility,
    persistence,
    oddDays = {},
    recorded = [],
    isOpen = () => true,
  } = options;
  const points = recorded.length > 0 ? recorded.slice(-1) : datedPoints(landmarks);
  const walk = createWalk({ name, landmarks: points, volatilityOn: () => volatility, persistence });
  const odd = new Map(datedPoints(oddDays));
  const rows = recorded.length > 0 ? [...recorded] : [];
  let nextDay = points[0][0] + (recorded.length > 0 ? DAY_MS : 0);

  function countUpTo(lastDay) {
    for (; nextDay <= lastDay; nextDay += DAY_MS) {
      if (!isOpen(nextDay)) continue;
      rows.push([nextDay, odd.get(nextDay) ?? Number(walk(nextDay).toPrecision(6))]);
    }
    return rowsUpTo(rows, lastDay);
  }

  return {
    rowsBetween(firstDay, lastDay) {
      const end = countUpTo(lastDay);
      return rows.slice(rowsUpTo(rows, firstDay - 1), end);
    },
    /** The day's value, or the last one before it. */
    valueOn: (day) => rows[countUpTo(day) - 1]?.[1],
  };
}
