import { HISTORY_START } from '@satlight/core/candles';
import { toDailySeries } from '@satlight/core/series';
import { HOUR_MS, isoTime } from '@satlight/core/time';

import { defineFeed, required } from '../cache/defineFeed.js';
import { derive } from '../cache/derive.js';
import { now } from '../clock.js';
import { toClose } from '../feeds/candles.js';
import { bitstamp } from '../feeds/sources/bitstamp.js';
import { cboe } from '../feeds/sources/cboe.js';
import { coinbase } from '../feeds/sources/coinbase.js';
import { frankfurter } from '../feeds/sources/frankfurter.js';
import { fred } from '../feeds/sources/fred.js';
import { kraken } from '../feeds/sources/kraken.js';
import { notFound } from '../http/errors.js';
import { readHistory } from './candles.js';
import { extendSeries, refreshSeries, seriesRequest } from './dailyHistory.js';

// Oil fell from $18 to -$37 in a day in 2020, which is no spike when measured from here.
export const OIL_FLOOR = -150;

const refreshFrom = (asset, sources, options) => (ask, last) =>
  refreshSeries(ask, last, { sources, method: 'closes', asset, ...options });

/** The PAXG token stands in for gold, but is never joined to a saved series of the metal. */
async function refreshGold(ask, last) {
  if (last.saved?.source === frankfurter.name) return refreshFrom('gold', [frankfurter])(ask, last);
  const series = await refreshFrom('gold', [frankfurter, kraken, coinbase])(ask, {});
  if (series.source === frankfurter.name) return series;
  return { ...series, source: `PAXG token on ${series.source}`, standIn: 'PAXG' };
}

/** FRED has only ten years of the index, so Cboe is asked too whenever the older ones are wanted. */
async function refreshSp500(ask, last) {
  const isWhole = last.saved?.start === HISTORY_START && !last.recheck;
  if (isWhole) return refreshFrom('sp500', [fred, cboe])(ask, last);
  const question = seriesRequest({ ...last, recheck: true }, { asset: 'sp500' });
  const answers = await ask.all([cboe, fred], 'closes', ...question);
  const series = answers.reduce((sum, { value }) => extendSeries(sum, value), last.saved);
  return { ...series, source: answers.at(-1).source.name };
}

function defineAsset({ refresh, ...outline }) {
  const read = defineFeed({ key: `asset-${outline.id}`, periodMs: 6 * HOUR_MS, refresh });
  const toAsset = derive(({ value, ...stamp }) => ({ ...outline, ...value, ...stamp }));
  return { outline, get: async () => toAsset(required(await read(), `${outline.name} prices`)) };
}

const ASSETS = [
  { id: 'gold', name: 'Gold', unit: 'USD per troy ounce', refresh: refreshGold },
  { id: 'sp500', name: 'S&P 500', unit: 'index points', refresh: refreshSp500 },
  { id: 'nasdaq', name: 'Nasdaq', unit: 'index points', refresh: refreshFrom('nasdaq', [fred]) },
  {
    id: 'silver',
    name: 'Silver',
    unit: 'USD per troy ounce',
    refresh: refreshFrom('silver', [frankfurter]),
  },
  {
    id: 'oil',
    name: 'Oil',
    unit: 'USD per barrel',
    refresh: refreshFrom('oil', [fred], { floor: OIL_FLOOR }),
  },
  { id: 'ether', name: 'Ether', unit: 'USD', refresh: refreshFrom('ether', [bitstamp]) },
].map(defineAsset);

const toBitcoin = derive(({ value, ...stamp }) => ({
  id: 'bitcoin',
  name: 'Bitcoin',
  unit: 'USD',
  ...toDailySeries(value.map(toClose)),
  source: value.at(-1).source,
  ...stamp,
}));

const listAssets = derive(() => ({
  items: ASSETS.map(({ outline }) => outline),
  at: isoTime(now()),
}));

/** What Bitcoin can be compared with. Its own closes are `getAsset('bitcoin')`. */
export const getAssets = async () => listAssets();

export async function getAsset(id) {
  if (id === 'bitcoin') return toBitcoin(await readHistory('1d'));
  const asset = ASSETS.find(({ outline }) => outline.id === id);
  if (!asset) throw notFound('asset');
  return asset.get();
}
