import { DAY_MS } from '@satlight/core/time';
import { Router } from 'express';

import { toSeconds } from '../time.js';

const UNIT_DAYS = { day: 1, week: 7, month: 30, year: 365 };

function daysIn(timespan = '1year') {
  const [, count, unit] = timespan.match(/^(\d+)(day|week|month|year)s?$/) ?? [];
  return unit ? count * UNIT_DAYS[unit] : Infinity;
}

export function blockchain({ series, lastWholeDay }) {
  const chart =
    (figures, unit, convert) =>
    ({ query }, res) => {
      const firstDay = lastWholeDay() - (daysIn(query.timespan) - 1) * DAY_MS;
      const values = figures
        .rowsBetween(firstDay, lastWholeDay())
        .map(([day, value]) => ({ x: toSeconds(day), y: convert(value) }));
      res.json({ status: 'ok', unit, period: 'day', values });
    };

  return Router()
    .get('/charts/n-unique-addresses', chart(series.addresses, 'Unique Addresses', Math.round))
    .get(
      '/charts/hash-rate',
      chart(series.hashRateEhs, 'Hash Rate TH/s', (ehs) => ehs * 1e6),
    );
}
