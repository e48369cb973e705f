import { BLOCK_MS } from '@satlight/core/halving';
import { DAY_MS } from '@satlight/core/time';

import { seededNormal } from './random.js';

const KNOWN_BLOCK = { time: Date.parse('2026-11-26T12:00Z'), height: 977_695 };

/** Fees swing through each day and each week, and have busier spells. */
const usualFeeAt = (height) =>
  3 *
  Math.exp(
    0.45 * Math.sin(height / 23) + 0.3 * Math.sin(height / 160) + 0.3 * Math.sin(height / 510),
  );

/** A chain that gains a block every ten minutes, counted from the last recorded height. */
export function createChain(now, recordedHeights = []) {
  const [lastDay, lastHeight] = recordedHeights.at(-1) ?? [];
  const start = lastDay ? { time: lastDay + DAY_MS, height: lastHeight } : KNOWN_BLOCK;
  let anchor = start;
  let heldFee;
  const tip = () => anchor.height + Math.floor((now() - anchor.time) / BLOCK_MS);

  return {
    height: tip,
    /** The rate that confirms in about half an hour. */
    goingRate: () => heldFee ?? usualFeeAt(tip()),
    holdFee(rate) {
      heldFee = rate;
    },
    block(height) {
      const normal = seededNormal('block', height);
      return {
        height,
        time: anchor.time + (height - anchor.height) * BLOCK_MS,
        transactions: Math.round(3500 * Math.exp(normal() / 6)),
        medianFee: usualFeeAt(height) * Math.exp(0.25 * normal()),
      };
    },
    setHeight(height) {
      anchor = { time: now(), height };
    },
    reset() {
      anchor = start;
      heldFee = undefined;
    },
  };
}
