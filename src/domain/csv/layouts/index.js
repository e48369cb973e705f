import { binance, binanceOld } from './binance.js';
import { bitstamp } from './bitstamp.js';
import { cashApp } from './cashApp.js';
import { coinbase } from './coinbase.js';
import { gemini } from './gemini.js';
import { krakenLedgers, krakenTrades } from './kraken.js';
import { satlight } from './satlight.js';
import { koinly, river, swanTrades } from './sentAndReceived.js';
import { strike } from './strike.js';
import { swanTransfers } from './swan.js';

/**
 * The layouts that a header can identify, in the order tried. A layout has:
 *
 * - `columns`: the column, or the choice of columns, for each field (see columns.js).
 * - `needs`: the fields that identify it, and perhaps `fits(names)` for a further test.
 * - `read(row, rows)`: a skip, or a draft `{ type, currency, btc, value, price, fees }` whose
 *   figures are still cell text. With no `type`, the sign of `btc` decides. `feeInValue` says that
 *   `value` is what changed hands after the fee.
 * - perhaps `tradeKey(row)`, shared by the `rows` of one trade, and a fixed `dateOrder`.
 */
export const NAMED_LAYOUTS = [
  satlight,
  coinbase,
  krakenTrades,
  krakenLedgers,
  cashApp,
  strike,
  river,
  koinly,
  swanTrades,
  swanTransfers,
  gemini,
  bitstamp,
  binance,
  binanceOld,
];
