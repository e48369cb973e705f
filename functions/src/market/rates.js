import { HISTORY_START } from '@satlight/core/candles';
import { HOUR_MS, utcDate } from '@satlight/core/time';

import { defineFeed } from '../cache/defineFeed.js';
import { derive, oncePerKey } from '../cache/derive.js';
import { now } from '../clock.js';
import { ecb } from '../feeds/sources/ecb.js';
import { frankfurter, frankfurterV1 } from '../feeds/sources/frankfurter.js';
import { notFound } from '../http/errors.js';
import { datesToFetch, extendSeries } from './dailyHistory.js';
import { required } from './required.js';

const SOURCES = [frankfurter, ecb, frankfurterV1];
const PERIOD_MS = 6 * HOUR_MS;
// This leaves out the metals, whose rates to the dollar have too few digits to use.
const CURRENCIES = new Set(Intl.supportedValuesOf('currency'));

const readRates = defineFeed({
  key: 'rates',
  periodMs: PERIOD_MS,
  async refresh(ask) {
    const { date, rates } = (await ask.first(SOURCES, 'rates')).value;
    const listed = Object.entries(rates).filter(([currency]) => CURRENCIES.has(currency));
    // Some banks publish tomorrow's rate today.
    const today = utcDate(now());
    return { date: date < today ? date : today, rates: { ...Object.fromEntries(listed), USD: 1 } };
  },
});

const toRates = derive(({ value, at }) => ({ ...value, at }));

export const getRates = async () => toRates(required(await readRates(), 'currency rates'));

const historyReaderOf = oncePerKey((currency) => {
  const read = defineFeed({
    key: `rates-${currency}`,
    periodMs: PERIOD_MS,
    async refresh(ask, saved) {
      if (currency === 'USD') return { start: HISTORY_START, values: [1] };
      const span = { currency, ...datesToFetch(saved) };
      return extendSeries(saved, (await ask.first(SOURCES, 'rateHistory', span)).value);
    },
  });
  const toHistory = derive(({ value, at }) => ({ currency, ...value, at }));
  return async () => toHistory(required(await read(), `past ${currency} rates`));
});

export async function getRateHistory(currency) {
  if (!CURRENCIES.has(currency)) throw notFound('currency');
  return historyReaderOf(currency)();
}
