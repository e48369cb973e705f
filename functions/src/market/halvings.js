import {
  BLOCK_MS,
  HALVING_INTERVAL,
  nextHalving,
  PAST_HALVINGS,
  subsidyAt,
} from '@satlight/core/halving';
import { DAY_MS, HOUR_MS, isoTime, utcDate } from '@satlight/core/time';

import { defineFeed, required } from '../cache/defineFeed.js';
import { derive, oncePerKey } from '../cache/derive.js';
import { now } from '../clock.js';
import { esplora } from '../feeds/sources/esplora.js';
import { mempool } from '../feeds/sources/mempool.js';
import { readEventsFile } from './content.js';
import { readHeight } from './onchain.js';

/** A miner may date a block up to two hours ahead. */
export function sinceLastHalving(time) {
  if (time > Date.parse(PAST_HALVINGS.at(-1).at) && time <= now() + 2 * HOUR_MS) return time;
  throw new Error(`A halving cannot be at ${time}`);
}

const blockTimeFeed = oncePerKey((height) =>
  defineFeed({
    key: `onchain-height-${height}`,
    periodMs: DAY_MS,
    refresh: async (ask) =>
      (await ask.first([mempool, esplora], 'blockTime', { height }, sinceLastHalving)).value,
  }),
);

const listHalvings = derive((...laterTimes) =>
  [...PAST_HALVINGS.map(({ at }) => at), ...laterTimes].map((time, place) => ({
    height: (place + 1) * HALVING_INTERVAL,
    at: isoTime(time),
  })),
);

/** Halvings since this release are dated by their block or, until it is read, by the height. */
async function halvingsUpTo(tip) {
  const laterTimes = [];
  const firstLater = PAST_HALVINGS.at(-1).height + HALVING_INTERVAL;
  for (let height = firstLater; height <= tip?.value; height += HALVING_INTERVAL) {
    const block = await blockTimeFeed(height)();
    laterTimes.push(block?.value ?? Date.parse(tip.at) - (tip.value - height) * BLOCK_MS);
  }
  return listHalvings(...laterTimes);
}

/** Every halving so far as `{ height, at }`, oldest first. It never fails. */
export const getPastHalvings = () =>
  readHeight()
    .then(halvingsUpTo)
    .catch(() => PAST_HALVINGS);

const toHalving = derive(({ value, ...stamp }, past) => ({
  ...nextHalving(value, Date.parse(stamp.at)),
  past,
  ...stamp,
}));

export async function getHalving() {
  const tip = required(await readHeight(), 'the block height');
  return toHalving(tip, await halvingsUpTo(tip));
}

const yearOf = (time) => time.slice(0, 4);

/** The chart's marker for a halving that the editors have not yet written about. */
const markerOf = ({ height, at }) => ({
  id: `halving-${yearOf(at)}`,
  date: utcDate(at),
  time: at,
  kind: 'halving',
  label: `${yearOf(at)} halving`,
  story: `At block ${height.toLocaleString('en-US')} the new coins in each block drop from ${subsidyAt(height - 1)} BTC to ${subsidyAt(height)}.`,
});

const listEvents = derive((halvings) => {
  const written = readEventsFile();
  const isWritten = ({ at }) =>
    written.some(({ kind, date }) => kind === 'halving' && yearOf(date) === yearOf(at));
  const items = [...written, ...halvings.filter((one) => !isWritten(one)).map(markerOf)];
  return { items: items.sort((a, b) => a.date.localeCompare(b.date)), at: isoTime(now()) };
});

export const getEvents = async () => listEvents(await getPastHalvings());
