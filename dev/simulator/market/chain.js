import { BLOCK_MS } from '@satlight/core/halving';
import { DAY_MS } from '@satlight/core/time';

import { seededNormal } from './random.js';

const KNOWN_BLOCK = { time: Date.parse('2026-11-26T12:00Z'), height: 977_695 };

/** A chain that gains a block every ten minutes, counted from the last recorded height. */
export function createChain(now, recordedHeights = []) {
  const [lastDay, lastHeight] = recordedHeights.at(-1) ?? [];
  const start = lastDay ? { time: lastDay + DAY_MS, height: lastHeight } : KNOWN_BLOCK;
  let anchor = start;

  return {
    height: () => anchor.height + Math.floor((now() - anchor.time) / BLOCK_MS),
    block(height) {
      const normal = seededNormal('block', height);
      const congestion = 0.6 * Math.sin(height / 23) + 0.25 * normal();
      return {
        height,
        time: anchor.time + (height - anchor.height) * BLOCK_MS,
        transactions: Math.round(3500 * Math.exp(normal() / 6)),
        medianFee: 3 * Math.exp(congestion),
      };
    },
    setHeight(height) {
      anchor = { time: now(), height };
    },
    reset() {
      anchor = start;
    },
  };
}
