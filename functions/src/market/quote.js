import { candleStart } from '@satlight/core/candles';
import { combineTickers } from '@satlight/core/quote';
import { DAY_MS, HOUR_MS } from '@satlight/core/time';

import { defineFeed } from '../cache/defineFeed.js';
import { derive } from '../cache/derive.js';
import { now } from '../clock.js';
import { EXCHANGES } from '../feeds/sources/index.js';
import { kraken } from '../feeds/sources/kraken.js';
import { required } from './required.js';

/** Kraken's price at the whole hour nearest to 24 hours ago. */
async function krakenDayAgo(ask) {
  const from = candleStart(now() - DAY_MS + HOUR_MS / 2, '1h');
  const span = { asset: 'bitcoin', interval: '1h', from, to: from };
  return (await ask.first([kraken], 'candles', span)).value[0].o;
}

const readQuote = defineFeed({
  key: 'quote',
  periodMs: 10_000,
  async refresh(ask) {
    const answers = await ask.all(EXCHANGES, 'ticker', now());
    const tickers = answers.map(({ source, value }) => ({ name: source.name, ...value }));
    if (answers.every(({ source }) => source === kraken))
      tickers[0].dayAgo = await krakenDayAgo(ask);
    return combineTickers(tickers);
  },
});

const toQuote = derive(({ value, at }) => ({ ...value, at }));

export const getQuote = async () => toQuote(required(await readQuote(), 'the price'));
