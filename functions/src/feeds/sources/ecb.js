import { daysBetween } from '@satlight/core/time';
import { z } from 'zod';

import { element, isoDate, positive, readXml } from '../parse.js';

// The ECB's own figures have five or six digits.
const DIGITS = 7;
const RECENT_DAYS = 80;

/** The ECB gives units for one euro, and does not list the euro. */
function perDollar({ time, Cube }) {
  const perEuro = [...Cube, { currency: 'EUR', rate: 1 }];
  const dollar = positive.parse(perEuro.find(({ currency }) => currency === 'USD')?.rate);
  const rates = perEuro.map(({ currency, rate }) => [
    currency,
    Number((rate / dollar).toPrecision(DIGITS)),
  ]);
  return { date: time, rates: Object.fromEntries(rates) };
}

const daySchema = z.object({
  time: isoDate,
  Cube: z.array(z.object({ currency: z.string(), rate: positive })),
});

const fileSchema = z.object({
  'gesmes:Envelope': element({ Cube: element({ Cube: z.array(daySchema).min(1) }) }),
});

async function days(get, file) {
  const body = readXml(await get(`/stats/eurofxref/eurofxref-${file}.xml`), fileSchema);
  return body['gesmes:Envelope'].Cube.Cube.map(perDollar);
}

async function history(get, file, { currency, from }) {
  const listed = (await days(get, file)).filter(
    ({ date, rates }) => date >= from && rates[currency],
  );
  if (listed.length === 0) throw new Error(`No rates for ${currency}`);
  return listed.map(({ date, rates }) => ({ date, value: rates[currency] }));
}

export const ecb = {
  id: 'ecb',
  name: 'European Central Bank',
  credit: 'Euro reference rates from the European Central Bank',
  origin: 'https://www.ecb.europa.eu',
  rates: async (get) => (await days(get, 'daily'))[0],

  async rateHistory(get, span) {
    // The whole history is several megabytes, so the short file first shows that it is worth getting.
    const recent = await history(get, 'hist-90d', span);
    return daysBetween(span.from, span.to) < RECENT_DAYS ? recent : history(get, 'hist', span);
  },
};
