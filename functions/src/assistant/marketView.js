import { fromUsd, latestRate, rateOn } from '@satlight/core/money';
import { QUOTE_STALE_MS } from '@satlight/core/quote';
import { DAY_MS, HOUR_MS } from '@satlight/core/time';
import pTimeout from 'p-timeout';

import { oncePerKey } from '../cache/derive.js';
import { format, inWords, moneyText, timeName } from './wording.js';

/** A feed can hang for longer than the app waits. Once one fails, the next reads get less time. */
const PATIENCE_MS = { atFirst: 4000, afterAFailure: 1000 };

const FEEDS = {
  quote: { reader: 'getQuote', name: 'live price', staleMs: QUOTE_STALE_MS },
  candles: { reader: 'getCandles', name: 'chart data', staleMs: 2 * HOUR_MS },
  sentiment: { reader: 'getSentiment', name: 'sentiment score', staleMs: 2 * DAY_MS },
  onChain: { reader: 'getOnChain', name: 'on-chain data' },
  halving: { reader: 'getHalving', name: 'block height', staleMs: HOUR_MS },
  etf: { reader: 'getEtf', name: 'ETF data', staleMs: 4 * DAY_MS },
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

/** For `catch`: a missing figure becomes `{ text }` that says so. Any other error is thrown on. */
export function sayIfMissing(error) {
  if (error instanceof MissingFigure) return { text: error.message };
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

/**
 * The market as one answer sees it, in the user's currency. `caveats` gathers a sentence for each
 * stale or unconverted figure that was used, so that no kind of answer can forget to say so.
 */
export async function viewMarket(snapshot, wantedCurrency, nowMs) {
  const caveats = new Set();

  function checkAge(name, at, staleMs) {
    if (nowMs - Date.parse(at) > staleMs) {
      caveats.add(`The ${name} is stale: it dates from ${timeName(at)} UTC.`);
    }
  }

  async function read(feed, ...args) {
    const record = await snapshot(feed, ...args);
    if (!record) throw new MissingFigure(FEEDS[feed].name);
    checkAge(FEEDS[feed].name, record.at, FEEDS[feed].staleMs);
    return record;
  }

  const rates = wantedCurrency === 'USD' ? undefined : await snapshot('rates');
  const currency = latestRate(rates, wantedCurrency) ? wantedCurrency : 'USD';

  function convert(usd) {
    if (currency !== 'USD') checkAge(FEEDS.rates.name, rates.at, FEEDS.rates.staleMs);
    return fromUsd(usd, latestRate(rates, currency));
  }

  /** A past amount converts at the rate of its own date. */
  async function convertOn(date, usd) {
    const history = currency === 'USD' ? undefined : await read('rateHistory', currency);
    const amount = fromUsd(usd, rateOn(history, currency, date));
    if (amount === null) throw new MissingFigure(FEEDS.rateHistory.name);
    return amount;
  }

  const printer = (print) => (amount, options) => {
    if (currency !== wantedCurrency) {
      caveats.add(`The ${wantedCurrency} rate is unavailable, so amounts are in US dollars.`);
    }
    return print(amount, options);
  };

  return {
    nowMs,
    currency,
    caveats,
    read,
    checkAge,
    convert,
    convertOn,
    price: async () => convert((await read('quote')).priceUsd),
    money: printer((amount, options) => moneyText(amount, currency, options)),
    largeMoney: printer((amount) => inWords(format.compact(amount, { currency }))),
  };
}
