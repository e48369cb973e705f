import { HISTORY_START } from '@satlight/core/candles';
import { HOUR_MS, shiftDate } from '@satlight/core/time';

import { defineFeed, required } from '../cache/defineFeed.js';
import { derive, oncePerKey } from '../cache/derive.js';
import { now } from '../clock.js';
import { couldFollow } from '../feeds/plausible.js';
import { ecb } from '../feeds/sources/ecb.js';
import { frankfurter, frankfurterV1 } from '../feeds/sources/frankfurter.js';
import { notFound } from '../http/errors.js';
import { recentDates, refreshSeries } from './dailyHistory.js';

const SOURCES = [frankfurter, ecb, frankfurterV1];
const PERIOD_MS = 6 * HOUR_MS;
const KEEP_DAYS = 30;
// This leaves out the metals, whose rates to the dollar have too few digits to use.
const CURRENCIES = new Set(Intl.supportedValuesOf('currency'));
// A dollar buys about 0.3 of the dearest currency, and about a million of the cheapest.
const isRate = (rate) => rate > 0.01 && rate < 1e10;

/**
 * Lays the fetched rates over the saved ones, since a fall-back knows far fewer currencies. A rate
 * that is missing or not believable stays as saved, with its own date in `olderDates`.
 */
export async function refreshRates(ask, { saved = { rates: {} } }) {
  const { from, to: today } = recentDates();
  const savedOn = (currency) => saved.olderDates?.[currency] ?? saved.date;

  function accept({ date, rates }) {
    const listed = Object.entries(rates).filter(([code]) => CURRENCIES.has(code) && code !== 'USD');
    const sound = listed.filter(
      ([code, rate]) =>
        isRate(rate) && couldFollow(rate, saved.rates[code], now() - Date.parse(savedOn(code))),
    );
    if (date < from) throw new Error(`The rates are dated ${date}`);
    if (sound.length <= listed.length / 2) throw new Error('Most rates are not believable');
    // Some banks publish tomorrow's rate today.
    return { date: date < today ? date : today, rates: { ...Object.fromEntries(sound), USD: 1 } };
  }

  const { date, rates } = (await ask.first(SOURCES, 'rates', { from }, accept)).value;
  const kept = Object.keys(saved.rates).filter(
    (code) => !rates[code] && savedOn(code) >= shiftDate(today, -KEEP_DAYS),
  );
  const forKept = (valueOf) => Object.fromEntries(kept.map((code) => [code, valueOf(code)]));
  return {
    date,
    rates: { ...forKept((code) => saved.rates[code]), ...rates },
    olderDates: forKept(savedOn),
  };
}

const readRates = defineFeed({ key: 'rates', periodMs: PERIOD_MS, refresh: refreshRates });

const toRates = derive(({ value, ...stamp }) => ({ ...value, ...stamp }));

export const getRates = async () => toRates(required(await readRates(), 'currency rates'));

const historyReaderOf = oncePerKey((currency) => {
  const read = defineFeed({
    key: `rates-${currency}`,
    periodMs: PERIOD_MS,
    async refresh(ask, last) {
      if (currency === 'USD') return { start: HISTORY_START, values: [1] };
      return refreshSeries(ask, last, { sources: SOURCES, method: 'rateHistory', currency });
    },
  });
  const toHistory = derive(({ value: { start, values }, ...stamp }) => ({
    currency,
    start,
    values,
    ...stamp,
  }));
  return async () => toHistory(required(await read(), `past ${currency} rates`));
});

export async function getRateHistory(currency) {
  if (!CURRENCIES.has(currency)) throw notFound('currency');
  return historyReaderOf(currency)();
}
