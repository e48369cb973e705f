import { candleStart } from '@satlight/core/candles';
import { combineTickers, median, percentChange } from '@satlight/core/quote';
import { DAY_MS, HOUR_MS } from '@satlight/core/time';

import { defineFeed, required } from '../cache/defineFeed.js';
import { derive } from '../cache/derive.js';
import { now } from '../clock.js';
import { couldFollow } from '../feeds/plausible.js';
import { EXCHANGES } from '../feeds/sources/index.js';

/** The price at the whole hour nearest to 24 hours ago. The two hours before vouch for it. */
async function priceDayAgo(ask, exchanges) {
  const to = candleStart(now() - DAY_MS + HOUR_MS / 2, '1h');
  const span = { asset: 'bitcoin', interval: '1h', from: to - 2 * HOUR_MS, to, reach: to };
  const withCandles = exchanges.filter(({ candles }) => candles);
  return (await ask.first(withCandles, 'candles', span)).value.at(-1).o;
}

export async function refreshQuote(ask, { saved, ageMs }) {
  const answers = await ask.all(EXCHANGES, 'ticker', now());
  const tickers = answers.map(({ source, value }) => ({ name: source.name, ...value }));
  const expectedUsd = saved?.priceUsd ?? median(tickers.flatMap(({ dayAgo }) => dayAgo ?? []));

  const quote = combineTickers(tickers, expectedUsd);
  if (Number.isNaN(quote.change24hPct)) {
    const exchanges = answers.map(({ source }) => source);
    quote.change24hPct = percentChange(await priceDayAgo(ask, exchanges), quote.priceUsd);
  }
  const known = saved
    ? { usd: saved.priceUsd, ageMs }
    : { usd: quote.priceUsd / (1 + quote.change24hPct / 100), ageMs: DAY_MS };
  if (quote.sources.length === 1 && !couldFollow(quote.priceUsd, known.usd, known.ageMs)) {
    throw new Error(`No other exchange confirms ${quote.priceUsd}`);
  }
  return quote;
}

const readQuote = defineFeed({ key: 'quote', periodMs: 10_000, refresh: refreshQuote });

const toQuote = derive(({ value, ...stamp }) => ({ ...value, ...stamp }));

export const getQuote = async () => toQuote(required(await readQuote(), 'the price'));
