import { rowsIn } from '../../../src/domain/csv/preview.js';
import { readTrades } from '../../../src/domain/csv/readTrades.js';

export const read = (lines, dateOrder) =>
  readTrades([lines].flat().join('\n'), { nowMs: Date.parse('2026-01-01T00:00Z'), dateOrder });

/** A file's trades in brief, then its count of skipped rows; or else what it asks. */
export function outcome(lines, dateOrder) {
  try {
    const { trades, skips } = read(lines, dateOrder);
    return [
      ...trades.map(
        ({ type, date, sats, price, fee, currency }) =>
          `${date} ${type} ${sats} at ${price} ${currency} fee ${fee}`,
      ),
      rowsIn(skips),
    ];
  } catch (error) {
    if (!error.ask) throw error;
    return error.ask;
  }
}
