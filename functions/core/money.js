import { valueOn } from './series.js';

export const SATS_PER_BTC = 100_000_000;
export const MAX_SUPPLY_BTC = 21_000_000;

export const btcToSats = (btc) => Math.round(btc * SATS_PER_BTC);
export const satsToBtc = (sats) => sats / SATS_PER_BTC;

// A rate is units of a currency for one dollar. A rate that is not known is null, and so is
// whatever is converted with it: taking it as 1 would show dollars under another currency's sign.

/** `latest` is the `rates` record, or undefined while there is none. */
export function latestRate(latest, currency) {
  return currency === 'USD' ? 1 : (latest?.rates[currency] ?? null);
}

/** The day that a currency's latest rate is from. */
export const latestRateDate = (latest, currency) => latest.olderDates?.[currency] ?? latest.date;

/** The rate of a date or the last before it. `history` is that currency's record, if loaded. */
export function rateOn(history, currency, date) {
  if (currency === 'USD') return 1;
  return history?.currency === currency ? valueOn(history, date) : null;
}

export const fromUsd = (usd, rate) => (rate ? usd * rate : null);
export const toUsd = (amount, rate) => (rate ? amount / rate : null);
