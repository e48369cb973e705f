import { DAY_MS, utcDate } from '@satlight/core/time';
import { Router } from 'express';

import { createExchangeRates } from './exchangeRates.js';

function dayCube([day, rates]) {
  const cubes = rates.map(([code, rate]) => `<Cube currency="${code}" rate="${rate}"/>`);
  return `<Cube time="${utcDate(day)}">${cubes.join('')}</Cube>`;
}

const envelope = (days) => `<?xml version="1.0" encoding="UTF-8"?>
<gesmes:Envelope xmlns:gesmes="http://www.gesmes.org/xml/2002-08-01" xmlns="http://www.ecb.int/vocabulary/2002-08-01/eurofxref">
<gesmes:subject>Reference rates</gesmes:subject>
<Cube>${days.map(dayCube).reverse().join('\n')}</Cube>
</gesmes:Envelope>`;

export function ecb(market) {
  const { table } = createExchangeRates(market, { ecbOnly: true });
  const send = (res, from) => res.type('xml').send(envelope(table({ base: 'EUR', from })));

  return Router()
    .get('/stats/eurofxref/eurofxref-daily.xml', (_req, res) => send(res))
    .get('/stats/eurofxref/eurofxref-hist.xml', (_req, res) => send(res, 0))
    .get('/stats/eurofxref/eurofxref-hist-90d.xml', (_req, res) =>
      send(res, market.lastWholeDay() - 90 * DAY_MS),
    );
}
