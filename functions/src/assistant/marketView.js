import { followQuote } from '@satlight/core/liveCandles';
import { fromUsd, latestRate, rateOn } from '@satlight/core/money';
import { QUOTE_STALE_MS } from '@satlight/core/quote';
import { DAY_MS, HOUR_MS, utcDate } from '@satlight/core/time';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import pTimeout from 'p-timeout';

import { oncePerKey } from '../cache/derive.js';
import { atEachLevel, FORMATS } from './wording.js';

/** A feed can hang for longer than the app waits. Once one fails, the next reads get less time. */
const PATIENCE_MS = { atFirst: 4000, afterAFailure: 1000 };

const FEEDS = {
  quote: { reader: 'getQuote', name: 'live price', staleMs: QUOTE_STALE_MS },
  candles: { reader: 'getCandles', name: 'chart data', staleMs: 2 * HOUR_MS },
  sentiment: { reader: 'getSentiment', name: 'sentiment score', staleMs: 2 * DAY_MS },
  onChain: { reader: 'getOnChain', name: 'on-chain data' },
  halving: { reader: 'getHalving', name: 'block height', staleMs: HOUR_MS },
  etf: { reader: 'getEtf', name: 'ETF data', staleMs: 4 * DAY_MS },
  cycle: { reader: 'getCycle', name: 'cycle data', staleMs: 2 * DAY_MS },
  fees: { reader: 'getFees', name: 'fee data', staleMs: HOUR_MS },
  asset: { reader: 'getAsset', name: 'price history', staleMs: 4 * DAY_MS },
  headlines: { reader: 'getHeadlines', name: 'news' },
  story: { reader: 'getStory', name: 'story' },
  events: { reader: 'getEvents', name: 'list of events' },
  rates: { reader: 'getRates', name: 'exchange rate', staleMs: 7 * DAY_MS },
  rateHistory: { reader: 'getRateHistory', name: 'exchange rate for that date' },
};

/** Thrown in place of a figure that cannot be had. Its message is a sentence for the answer. */
export class MissingFigure extends Error {
  constructor(name) {
    super(`The ${name} is unavailable right now, and I won't guess.`);
  }
}

/** For `catch`: a missing figure becomes a result that says so. Any other error is thrown on. */
export function sayIfMissing(error) {
  if (error instanceof MissingFigure) return { say: atEachLevel(() => error.message) };
  throw error;
}

/** Resolves to undefined where the work lacks a figure, for the parts an answer can do without. */
export const unlessMissing = (work) => work.catch((error) => void sayIfMissing(error));

/** Reads each feed at most once, so that every figure in one answer comes from one moment. */
export function snapshotOf(readers) {
  let patience = PATIENCE_MS.atFirst;
  return oncePerKey((feed, ...args) =>
    pTimeout(Promise.resolve(readers[FEEDS[feed].reader](...args)), {
      milliseconds: patience,
    }).catch(() => {
      patience = PATIENCE_MS.afterAFailure;
      return null;
    }),
  );
}

/** The candle with the highest ('h') or lowest ('l') price, or with the highest or lowest `price`. */
export const extremeOf = (candles, side, price = side) =>
  candles.reduce((best, candle) =>
    candle[price] > best[price] === (side === 'h') ? candle : best,
  );

/** How many of one currency another buys, or NaN without a rate. */
export async function exchangeRate(snapshot, from, to) {
  const rates = await snapshot('rates');
  return (latestRate(rates, to) ?? NaN) / (latestRate(rates, from) ?? NaN);
}

/**
 * The market as one answer sees it, in the user's currency. `caveats` gathers a sentence for each
 * stale or unconverted figure that was used, so that no kind of answer can forget to say so.
 */
export async function viewMarket({ snapshot, nowMs }, wantedCurrency) {
  const caveats = new Set();

  function checkAge(name, at, staleMs) {
    if (!(nowMs - Date.parse(at) > staleMs)) return;
    const age = formatDistanceStrict(at, nowMs);
    caveats.add(`The ${name} is ${age} old, from ${FORMATS.time(at)} UTC.`);
  }

  async function read(feed, ...args) {
    const { name, staleMs } = FEEDS[feed];
    const record = await snapshot(feed, ...args);
    if (!record) throw new MissingFigure(name);
    checkAge(name, record.at, record.refreshFailed ? QUOTE_STALE_MS : staleMs);
    return record;
  }

  const rates = wantedCurrency === 'USD' ? undefined : await snapshot('rates');
  const currency = latestRate(rates, wantedCurrency) ? wantedCurrency : 'USD';

  function convert(usd) {
    const { name, staleMs } = FEEDS.rates;
    // A rate that the last refresh lacked is older than its reply.
    if (currency !== 'USD') checkAge(name, rates.olderDates?.[currency] ?? rates.at, staleMs);
    return fromUsd(usd, latestRate(rates, currency));
  }

  async function pastRates() {
    const history = currency === 'USD' ? undefined : await read('rateHistory', currency);
    return (date) => rateOn(history, currency, date) ?? history.values[0];
  }

  return {
    nowMs,
    currency,
    caveats,
    read,
    convert,
    pastRates,
    price: async () => convert((await read('quote')).priceUsd),

    printedCurrency() {
      if (currency !== wantedCurrency) {
        caveats.add(`The ${wantedCurrency} rate is unavailable, so amounts are in US dollars.`);
      }
      return currency;
    },

    requireRate() {
      if (currency !== wantedCurrency) throw new MissingFigure(FEEDS.rates.name);
    },

    /** The candles as the chart has them, with the open one closing at the live price. */
    chart: async (interval, range) =>
      followQuote(
        ...(await Promise.all([read('candles', interval, range), unlessMissing(read('quote'))])),
      ),

    /** A past price converts at the rate of its own date. */
    async inCurrency(candles) {
      if (currency === 'USD') return candles;
      const rateOf = await pastRates();
      return candles.map(({ t, o, h, l, c }) => {
        const rate = rateOf(utcDate(t));
        return { t, o: o * rate, h: h * rate, l: l * rate, c: c * rate };
      });
    },

    /** The on-chain parts come from different sources, so each can be missing or stale by itself. */
    async onChain(part, name, staleMs = HOUR_MS) {
      const record = await read('onChain');
      if (record[part] === null) throw new MissingFigure(name);
      checkAge(name, record.times[part], staleMs);
      return record;
    },
  };
}
