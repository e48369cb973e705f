import * as logger from 'firebase-functions/logger';

import { now } from '../clock.js';
import { RateLimitError } from './parse.js';
import { baseUrlOf, feedSettings, isEnabled, userAgentOf } from './settings.js';

// The app gives up after 10 s, so a source and all its fall-backs must be done before that.
const FALL_BACKS_MS = 8000;

function countDown(ms) {
  const deadline = performance.now() + ms;
  return () => Math.max(0, deadline - performance.now());
}

/** Retry-After is either seconds or a date. */
const waitOf = (header) => Number(header) * 1000 || Date.parse(header) - now();

/** The `get(path, query)` that a source's adapter calls. It resolves to the body as text. */
const createGet = (source, signal) => async (path, query) => {
  const url = `${baseUrlOf(source)}${path}${query ? `?${new URLSearchParams(query)}` : ''}`;
  const response = await fetch(url, { signal, headers: { 'User-Agent': userAgentOf(source) } });
  const { ok, status, headers } = response;
  const body = await response.text();
  if (status === 429) throw new RateLimitError(waitOf(headers.get('Retry-After')));
  if (!ok) throw new Error(`HTTP ${status}`);
  return body;
};

/**
 * How a refresh calls sources: with the name of an adapter's method, that method's `request`, and
 * `accept(value)`, which returns what to keep of a reply or throws to turn it down. Sources that are
 * off or resting are left out. An answer is `{ source, value }`, and both ways of asking throw if
 * there is none.
 */
export function createAsker(health) {
  const usable = (sources) =>
    sources.filter((source) => isEnabled(source) && !health.isResting(source.id));

  async function attempt(source, shareMs, method, request, accept = (value) => value) {
    const timeLeft = countDown(shareMs);
    try {
      const reply = await health.inTurn(source, timeLeft, () => {
        const limitMs = Math.min(feedSettings().FEED_CALL_SECONDS * 1000, timeLeft());
        return source[method](createGet(source, AbortSignal.timeout(Math.floor(limitMs))), request);
      });
      const value = accept(reply);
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
  async function first(sources, ...question) {
    const timeLeft = countDown(FALL_BACKS_MS);
    const queue = usable(sources);
    for (const source of queue) {
      // Two versions of an API share an id, and the first may just have been limited.
      if (health.isResting(source.id)) continue;
      const shareMs = timeLeft() / (source === queue.at(-1) ? 1 : 2);
      const answer = await attempt(source, shareMs, ...question);
      if (answer) return answer;
    }
    throw new Error('No source answered');
  }

  /** Asks all the sources at once, and keeps whichever answer. */
  async function all(sources, ...question) {
    const asked = usable(sources).map((source) => attempt(source, FALL_BACKS_MS, ...question));
    const answers = (await Promise.all(asked)).filter(Boolean);
    if (answers.length === 0) throw new Error('No source answered');
    return answers;
  }

  return { first, all };
}
