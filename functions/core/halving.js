import { SATS_PER_BTC, satsToBtc } from './money.js';
import { isoTime, MINUTE_MS } from './time.js';

export const HALVING_INTERVAL = 210_000;
export const BLOCK_MS = 10 * MINUTE_MS;
const FIRST_SUBSIDY_SATS = 50 * SATS_PER_BTC;

export const PAST_HALVINGS = [
  { height: 210_000, at: '2012-11-28T15:24:00.000Z' },
  { height: 420_000, at: '2016-07-09T16:46:00.000Z' },
  { height: 630_000, at: '2020-05-11T19:23:00.000Z' },
  { height: 840_000, at: '2024-04-20T00:09:00.000Z' },
];

const eraOf = (height) => Math.floor(height / HALVING_INTERVAL);
const subsidySats = (era) => Math.floor(FIRST_SUBSIDY_SATS / 2 ** era);

/** The new BTC in the block at a height. */
export const subsidyAt = (height) => satsToBtc(subsidySats(eraOf(height)));

/** The BTC that the schedule has issued up to and including the block at a height. */
export function issuedAt(height) {
  const current = eraOf(height);
  let sats = ((height % HALVING_INTERVAL) + 1) * subsidySats(current);
  for (let era = 0; era < current; era++) sats += HALVING_INTERVAL * subsidySats(era);
  return satsToBtc(sats);
}

/** The countdown from a height seen at `seenAtMs`. `progress` runs from 0 to 1 between halvings. */
export function nextHalving(blockHeight, seenAtMs) {
  const nextHeight = (eraOf(blockHeight) + 1) * HALVING_INTERVAL;
  const blocksLeft = nextHeight - blockHeight;
  return {
    nextHeight,
    estDate: isoTime(seenAtMs + blocksLeft * BLOCK_MS),
    blockHeight,
    blocksLeft,
    progress: 1 - blocksLeft / HALVING_INTERVAL,
  };
}
