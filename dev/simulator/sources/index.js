import { OUTLETS } from '../news/newsroom.js';
import { bitfinex } from './bitfinex.js';
import { bitstamp } from './bitstamp.js';
import { bitview } from './bitview.js';
import { blockchain } from './blockchain.js';
import { cboe } from './cboe.js';
import { coinbase } from './coinbase.js';
import { ecb } from './ecb.js';
import { esplora } from './esplora.js';
import { frankfurter } from './frankfurter.js';
import { fred } from './fred.js';
import { gemini } from './gemini.js';
import { kraken } from './kraken.js';
import { mempool } from './mempool.js';
import { rss } from './rss.js';
import { tftc } from './tftc.js';

/** Each source's real host, and what builds its routes from the market and the newsroom. */
export const SOURCES = {
  coinbase: ['api.exchange.coinbase.com', coinbase],
  kraken: ['api.kraken.com', kraken],
  bitstamp: ['www.bitstamp.net', bitstamp],
  gemini: ['api.gemini.com', gemini],
  bitfinex: ['api-pub.bitfinex.com', bitfinex],
  mempool: ['mempool.space', mempool],
  esplora: ['blockstream.info', esplora],
  blockchain: ['api.blockchain.info', blockchain],
  bitview: ['bitview.space', bitview],
  frankfurter: ['api.frankfurter.dev', frankfurter],
  ecb: ['www.ecb.europa.eu', ecb],
  fred: ['fred.stlouisfed.org', fred],
  cboe: ['cdn.cboe.com', cboe],
  tftc: ['www.tftc.io', tftc],
  coindesk: ['www.coindesk.com', rss('/arc/outboundfeeds/rss', OUTLETS[0])],
  bitcoinmagazine: ['bitcoinmagazine.com', rss('/feed', OUTLETS[1])],
  cointelegraph: ['cointelegraph.com', rss('/rss/tag/bitcoin', OUTLETS[2])],
  decrypt: ['decrypt.co', rss('/feed', OUTLETS[3])],
  sec: ['www.sec.gov', rss('/news/pressreleases.rss', OUTLETS[4])],
};
