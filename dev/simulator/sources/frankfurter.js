import { utcDate } from '@satlight/core/time';
import { Router } from 'express';

import { parseOptionalDate } from '../time.js';
import { createExchangeRates } from './exchangeRates.js';

export function frankfurter(market) {
  const v2 = createExchangeRates(market);
  const v1 = createExchangeRates(market, { ecbOnly: true });
  const knowsAll = ({ isKnown }, base, quotes = []) => [base, ...quotes].every(isKnown);

  return Router()
    .get('/v2/rates', ({ query }, res) => {
      const [base, quotes] = [query.base ?? 'EUR', query.quotes?.split(',')];
      if (!knowsAll(v2, base, quotes))
        return res.status(422).json({ status: 422, message: 'invalid currency' });

      const [from, to] = [query.from, query.to ?? query.date].map(parseOptionalDate);
      res.json(
        v2
          .table({ base, quotes, from, to })
          .flatMap(([day, rates]) =>
            rates.map(([quote, rate]) => ({ date: utcDate(day), base, quote, rate })),
          ),
      );
    })
    .get('/v1/:when', ({ params: { when }, query }, res) => {
      const [base, quotes] = [query.base ?? 'EUR', query.symbols?.split(',')];
      const isRange = when.includes('..');
      const dates = isRange ? when.split('..') : ['', when.replace('latest', '')];
      const [from, to] = dates.map(parseOptionalDate);
      const rows = knowsAll(v1, base, quotes) ? v1.table({ base, quotes, from, to }) : [];
      if (rows.length === 0) return res.status(404).json({ message: 'not found' });

      const days = rows.map(([day, rates]) => [utcDate(day), Object.fromEntries(rates)]);
      const [date, rates] = days.at(-1);
      const body = isRange
        ? { start_date: days[0][0], end_date: date, rates: Object.fromEntries(days) }
        : { date, rates };
      res.json({ amount: 1, base, ...body });
    });
}
