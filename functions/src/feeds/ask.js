import * as logger from 'firebase-functions/logger';

import { inTurn } from '../cache/sourceTurns.js';
import { RateLimitError } from './rateLimitError.js';
import { createGet } from './request.js';
import { feedSettings, isEnabled } from './settings.js';

// The app gives up after 10 s, so a source and all its fall-backs must be done before that.
const FALL_BACKS_MS = 8000;

function countDown(ms) {
  const deadline = performance.now() + ms;
  return () => Math.max(0, deadline - performance.now());
}

/**
 * How a refresh calls sources: by the name of an adapter's method, with that method's arguments
 * after `get`. Sources that are off or resting are left out. An answer is `{ source, value }`, and
 * both ways of asking throw if there is none.
 */
export function createAsker(health) {
  const usable = (sources) =>
    sources.filter((source) => isEnabled(source) && !health.isResting(source.id));

  async function attempt(source, method, args, shareMs = FALL_BACKS_MS) {
    const timeLeft = countDown(shareMs);
    try {
      const value = await inTurn(source, timeLeft, () => {
        const limitMs = Math.min(feedSettings().FEED_CALL_SECONDS * 1000, timeLeft());
        return source[method](createGet(source, AbortSignal.timeout(Math.floor(limitMs))), ...args);
      });
      health.succeeded(source.id);
      return { source, value };
    } catch (error) {
      if (error instanceof RateLimitError) health.limited(source.id, error.retryAfterMs);
      logger.warn('Source failed', {
        source: source.id,
        method,
        reason: error.message.slice(0, 300),
      });
      return null;
    }
  }

  /** Tries the sources in turn. Each leaves half of the remaining time to those after it. */
  async function first(sources, method, ...args) {
    const timeLeft = countDown(FALL_BACKS_MS);
    const queue = usable(sources);
    for (const source of queue) {
      // Two versions of an API share an id, and the first may just have been limited.
      if (health.isResting(source.id)) continue;
      const shareMs = timeLeft() / (source === queue.at(-1) ? 1 : 2);
      const answer = await attempt(source, method, args, shareMs);
      if (answer) return answer;
    }
    throw new Error('No source answered');
  }

  /** Asks all the sources at once, and keeps whichever answer. */
  async function all(sources, method, ...args) {
    const asked = usable(sources).map((source) => attempt(source, method, args));
    const answers = (await Promise.all(asked)).filter(Boolean);
    if (answers.length === 0) throw new Error('No source answered');
    return answers;
  }

  return { first, all };
}
