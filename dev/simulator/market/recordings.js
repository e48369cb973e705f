import { DAY_MS } from '@satlight/core/time';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { readCsv } from '../../setup/readCsv.js';
import { SetupError } from '../../setup/setupError.js';
import { candleOfClose } from './candles.js';

const DAILY_CANDLES = 'btc-usd-1d.csv';
const OHLCV = ['o', 'h', 'l', 'c', 'v'];

/** A file's rows as numbers, with the first column as the time `t` and empty cells left out. */
function readRows(file, required) {
  if (!existsSync(file)) return [];
  let previous = -Infinity;

  return readCsv(file).map((cells, index) => {
    const [[, date], ...figures] = Object.entries(cells).filter(([, cell], at) => cell || at === 0);
    const row = Object.fromEntries(figures.map(([name, cell]) => [name, Number(cell)]));
    const t = Date.parse(date);
    const fault = (what) => new SetupError(`${file}, line ${index + 2}: ${what}.`);

    if (!(t > previous)) throw fault('the first cell must be a date after the one above');
    const bad = [...required, ...Object.keys(row)].find((name) => !Number.isFinite(row[name]));
    if (bad) throw fault(`${bad} must be a number`);
    previous = t;
    return { t, ...row };
  });
}

const column = (rows, valueOf) =>
  rows.map((row) => [row.t, valueOf(row)]).filter(([, value]) => Number.isFinite(value));

/** The ECB's units for a euro, as units for a dollar. */
function dollarRates(rows) {
  const withEuro = rows.map((row) => ({ ...row, EUR: 1 }));
  const codes = Object.keys(withEuro.at(-1) ?? {}).filter((code) => !['t', 'USD'].includes(code));
  return Object.fromEntries(
    codes.map((code) => [code, column(withEuro, (row) => row[code] / row.USD)]),
  );
}

/** Reads a `--data` folder. Only the daily candles must be there. */
export function readRecordings(dir) {
  const read = (name, ...required) => readRows(path.join(dir, name), required);
  const closes = (name) => column(read(name, 'close'), (row) => row.close);

  const days = read(DAILY_CANDLES, ...OHLCV);
  if (days.length === 0) throw new SetupError(`${dir} has no rows in ${DAILY_CANDLES}.`);
  if (days.some(({ t }, index) => t % DAY_MS !== 0 || t !== days[0].t + index * DAY_MS)) {
    throw new SetupError(`${path.join(dir, DAILY_CANDLES)} must have one row for every UTC day.`);
  }
  const chain = read('onchain-1d.csv');

  return {
    bitcoin: { days, hours: read('btc-usd-1h.csv', ...OHLCV) },
    ether: { days: closes('ether-1d.csv').map(candleOfClose) },
    currencies: dollarRates(read('fx-ecb-1d.csv', 'USD')),
    etfFlowsUsdMillions: read('etf-flows-usd-m.csv', 'total'),
    blockHeights: column(chain, (row) => row.block_height),
    series: {
      gold: closes('gold-1d.csv'),
      silver: closes('silver-1d.csv'),
      sp500: closes('sp500-1d.csv'),
      nasdaq: closes('nasdaq-1d.csv'),
      oil: closes('oil-wti-1d.csv'),
      hashRateEhs: column(chain, (row) => row.hash_rate_ehs),
      addresses: column(chain, (row) => row.active_addresses),
      etfTotalBtc: column(read('etf-holdings-1d.csv'), (row) => row.total_btc),
    },
  };
}
