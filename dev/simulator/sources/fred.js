import { DAY_MS, utcDate } from '@satlight/core/time';
import { range } from 'd3-array';
import { Router } from 'express';

import { isWeekday, parseOptionalDate } from '../time.js';

const TEN_YEARS_MS = 3652 * DAY_MS;

export function fred({ series, lastWholeDay }) {
  const byId = new Map([
    ['SP500', series.sp500],
    ['NASDAQCOM', series.nasdaq],
    ['DCOILWTICO', series.oil],
  ]);

  return Router().get('/graph/fredgraph.csv', ({ query: { id, cosd, coed } }, res, next) => {
    if (!byId.has(id)) return next();
    const earliest = id === 'SP500' ? lastWholeDay() - TEN_YEARS_MS : 0;
    const [from = 0, to = Infinity] = [cosd, coed].map(parseOptionalDate);
    const rows = byId.get(id).rowsBetween(Math.max(from, earliest), Math.min(to, lastWholeDay()));

    // A holiday is a row with no value.
    const closes = new Map(rows);
    const lines = range(rows[0]?.[0], rows.at(-1)?.[0] + 1, DAY_MS)
      .filter((day) => isWeekday(day) || closes.has(day))
      .map((day) => `${utcDate(day)},${closes.get(day) ?? ''}`);
    res.type('csv').send([`observation_date,${id}`, ...lines, ''].join('\n'));
  });
}
