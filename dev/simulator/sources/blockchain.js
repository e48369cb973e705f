import { DAY_MS } from '@satlight/core/time';
import { Router } from 'express';

import { toSeconds } from '../time.js';

export function blockchain({ series, lastWholeDay }) {
  const chart =
    (figures, unit, convert) =>
    ({ query }, res) => {
      const firstDay = lastWholeDay() - (query.timespan.replace('days', '') - 1) * DAY_MS;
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
