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
import { outlets } from './outlets.js';
import { tftc } from './tftc.js';

export const EXCHANGES = [coinbase, kraken, bitstamp, gemini, bitfinex];

/**
 * A source is `{ id, name, credit, origin }` and a method for each thing that it can be asked for.
 * A method takes `get(path, query)` and a request, and throws on any body that it cannot vouch for. One
 * that takes only a call at a time has `gapMs`, the pause that it wants after each.
 */
export const SOURCES = [
  ...EXCHANGES,
  mempool,
  esplora,
  blockchain,
  bitview,
  frankfurter,
  ecb,
  fred,
  cboe,
  tftc,
  ...outlets,
];
