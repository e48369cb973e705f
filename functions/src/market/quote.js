import { candleStart } from '@satlight/core/candles';
import { combineTickers, median, percentChange } from '@satlight/core/quote';
import { DAY_MS, HOUR_MS } from '@satlight/core/time';

import { defineFeed, required } from '../cache/defineFeed.js';
import { derive } from '../cache/derive.js';
import { now } from '../clock.js';
import { couldFollow } from '../feeds/plausible.js';
import { EXCHANGES } from '../feeds/sources/index.js';

/** The price at the whole hour nearest to 24 hours ago. */
async function priceDayAgo(ask, exchanges) {
  const from = candleStart(now() - DAY_MS + HOUR_MS / 2, '1h');
  const span = { asset: 'bitcoin', interval: '1h', from, to: from };
  const withCandles = exchanges.filter(({ candles }) => candles);
  return (await ask.first(withCandles, 'candles', span)).value[0].o;
}

export async function refreshQuote(ask, { saved, ageMs }) {
  const answers = await ask.all(EXCHANGES, 'ticker', now());
  const tickers = answers.map(({ source, value }) => ({ name: source.name, ...value }));
  const known = saved
    ? { usd: saved.priceUsd, ageMs }
    : { usd: median(tickers.flatMap(({ dayAgo }) => dayAgo ?? [])), ageMs: DAY_MS };

  const quote = combineTickers(tickers, known.usd);
  if (quote.sources.length === 1 && !couldFollow(quote.priceUsd, known.usd, known.ageMs)) {
    throw new Error(`No other exchange confirms ${quote.priceUsd}`);
  }
  if (!Number.isNaN(quote.change24hPct)) return quote;
  const dayAgo = await priceDayAgo(
    ask,
    answers.map(({ source }) => source),
  );
  return { ...quote, change24hPct: percentChange(dayAgo, quote.priceUsd) };
}

const readQuote = defineFeed({ key: 'quote', periodMs: 10_000, refresh: refreshQuote });

const toQuote = derive(({ value, ...stamp }) => ({ ...value, ...stamp }));

export const getQuote = async () => toQuote(required(await readQuote(), 'the price'));
