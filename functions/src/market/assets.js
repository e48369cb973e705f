import { HISTORY_START } from '@satlight/core/candles';
import { toDailySeries } from '@satlight/core/series';
import { HOUR_MS, isoTime } from '@satlight/core/time';

import { defineFeed } from '../cache/defineFeed.js';
import { derive } from '../cache/derive.js';
import { now } from '../clock.js';
import { toClose } from '../feeds/closesFromCandles.js';
import { bitstamp } from '../feeds/sources/bitstamp.js';
import { cboe } from '../feeds/sources/cboe.js';
import { coinbase } from '../feeds/sources/coinbase.js';
import { frankfurter } from '../feeds/sources/frankfurter.js';
import { fred } from '../feeds/sources/fred.js';
import { kraken } from '../feeds/sources/kraken.js';
import { notFound } from '../http/errors.js';
import { readHistory } from './candles.js';
import { datesToFetch, extendSeries } from './dailyHistory.js';
import { required } from './required.js';

/** The PAXG token stands in for gold, but is never joined to a saved series of the metal. */
async function refreshGold(ask, saved) {
  const metal = saved?.source === frankfurter.name ? saved : undefined;
  const sources = metal ? [frankfurter] : [frankfurter, kraken, coinbase];
  const { source, value } = await ask.first(sources, 'closes', {
    asset: 'gold',
    ...datesToFetch(metal),
  });
  const name = source === frankfurter ? source.name : `PAXG token on ${source.name}`;
  return { ...extendSeries(metal, value), source: name };
}

/** FRED has only ten years of the index, so Cboe is asked too until the older ones are saved. */
async function refreshSp500(ask, saved) {
  if (saved?.start === HISTORY_START) return refreshFrom('sp500', [fred, cboe])(ask, saved);
  const answers = await ask.all([cboe, fred], 'closes', { asset: 'sp500', ...datesToFetch() });
  const points = answers.flatMap(({ value }) => value);
  return { ...extendSeries(saved, points), source: answers.at(-1).source.name };
}

const refreshFrom = (asset, sources) => async (ask, saved) => {
  const { source, value } = await ask.first(sources, 'closes', { asset, ...datesToFetch(saved) });
  return { ...extendSeries(saved, value), source: source.name };
};

function defineAsset({ refresh, ...outline }) {
  const read = defineFeed({ key: `asset-${outline.id}`, periodMs: 6 * HOUR_MS, refresh });
  const toAsset = derive(({ value, at }) => ({ ...outline, ...value, at }));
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
  { id: 'oil', name: 'Oil', unit: 'USD per barrel', refresh: refreshFrom('oil', [fred]) },
  { id: 'ether', name: 'Ether', unit: 'USD', refresh: refreshFrom('ether', [bitstamp]) },
].map(defineAsset);

const toBitcoin = derive(({ value, at }) => ({
  id: 'bitcoin',
  name: 'Bitcoin',
  unit: 'USD',
  ...toDailySeries(value.map(toClose)),
  source: value.at(-1).source,
  at,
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
