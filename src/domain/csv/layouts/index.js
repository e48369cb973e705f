import { BROKERS } from './brokers.js';
import { EXCHANGES } from './exchanges.js';
import { satlight, TRACKERS } from './trackers.js';
import { WALLETS } from './wallets.js';

/**
 * The layouts that a header can identify, in the order tried. A layout has a `name`, and:
 *
 * - `columns`: the column, or the choice of columns, for each field (see table.js). A file gives
 *   either one `amount` of an `asset` or a `pair`, or what was `sent` and `received`. Its money is a
 *   `value` before the fee or a `total` after it. `kind` and `tag` are its words for a row.
 * - `needs`: the fields that identify it, and perhaps a column that it `lacks`.
 * - `kind`: what sort of place it is (see ledger/places.js), and `place` if that has another name.
 *
 * Where a file needs them:
 *
 * - `implied`: the value of a field that it leaves out. `dateOrder`: how it writes `03/04/2024`.
 * - `localTime`: its times are the user's own, not UTC.
 * - `words`: its own words for the meanings in words.js, or for 'internal' or 'margin' rows.
 * - `signed`: an amount's sign says which way the coins went.
 * - `btcAfterFee`, `moneyAfterFee`: the ways, 'in' or 'out', on which that figure has the fee in it.
 * - `btcOrSats`: its amounts are in either unit. `knowsBtcFees`: it corrects its service's other files.
 * - `amend(row)`: fields to change, for what no column says. Rows given one `group` are one trade.
 */
export const NAMED_LAYOUTS = [satlight, ...EXCHANGES, ...BROKERS, ...WALLETS, ...TRACKERS];
