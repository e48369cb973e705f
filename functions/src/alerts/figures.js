import { liveRsi } from '@satlight/core/alerts';
import { latestRateDate } from '@satlight/core/money';
import { QUOTE_STALE_MS } from '@satlight/core/quote';
import { DAY_MS, MINUTE_MS } from '@satlight/core/time';

import { now } from '../clock.js';
import { isEnabled } from '../feeds/settings.js';
import { EXCHANGES } from '../feeds/sources/index.js';
import { ApiError } from '../http/errors.js';
import * as market from '../market/index.js';

const RECENT_MS = 10 * MINUTE_MS;
// Banks publish no rate over a long weekend.
const RATE_DATE_MS = 6 * DAY_MS;

const unsound = () =>
  new ApiError(503, 'unavailable', 'Satlight has no fresh price just now. Try again shortly.');

function requireWithin(maxAgeMs, time) {
  if (!(now() - new Date(time) <= maxAgeMs)) throw unsound();
}

function fresh(record, maxAgeMs) {
  if (record.refreshFailed) throw unsound();
  requireWithin(maxAgeMs, record.at);
  return record;
}

/** One exchange's word is not enough, unless the operator reads no other. */
async function soundQuote({ getQuote }) {
  const quote = fresh(await getQuote(), QUOTE_STALE_MS);
  if (quote.sources.length < Math.min(2, EXCHANGES.filter(isEnabled).length)) throw unsound();
  return quote;
}

async function priceIn(currency, readers) {
  const { priceUsd } = await soundQuote(readers);
  if (currency === 'USD') return priceUsd;
  // Rates are set once a day, so one failed refresh does not make them doubtful.
  const latest = await readers.getRates();
  requireWithin(DAY_MS, latest.at);
  requireWithin(RATE_DATE_MS, latestRateDate(latest, currency));
  return priceUsd * latest.rates[currency];
}

async function dailyCandles({ getCandles }, range) {
  const candles = fresh(await getCandles('1d', range), RECENT_MS);
  requireWithin(DAY_MS + RECENT_MS, candles.items.at(-1).t);
  return candles;
}

const FIGURES = {
  change: async (readers) => (await soundQuote(readers)).change24hPct,
  fee: async ({ getFees }) => fresh(await getFees(), RECENT_MS).goingRate,
  async sentiment({ getSentiment }) {
    const { score, date } = fresh(await getSentiment(), RECENT_MS);
    requireWithin(2 * DAY_MS + RECENT_MS, date);
    return score;
  },
  rsi: async (readers) => liveRsi(await dailyCandles(readers, '1M'), await priceIn('USD', readers)),
  async pastHigh(readers) {
    const { items } = await dailyCandles(readers, 'ALL');
    return Math.max(...items.slice(0, -1).map(({ h }) => h));
  },
  async high(readers) {
    const { items } = await dailyCandles(readers, 'ALL');
    return Math.max(...items.map(({ h }) => h), await priceIn('USD', readers));
  },
};

/** A figure that is fit to fire an alert on. Throws a 503 if it is missing, stale or doubtful. */
export async function readFigure(name, readers = market) {
  const value = await (FIGURES[name]?.(readers) ?? priceIn(name.replace('price', ''), readers));
  if (!Number.isFinite(value)) throw unsound();
  return value;
}

/** The named figures that are sound, by name. */
export async function readFigures(names) {
  const figures = {};
  // In turn, since of several reads of one feed only the first would wait for its refresh.
  for (const name of names) {
    try {
      figures[name] = await readFigure(name);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
    }
  }
  return figures;
}
