import { oncePerKey } from '../cache/derive.js';
import { now } from '../clock.js';
import { defineSourceSettings } from './settings.js';

/** A source asked for fewer calls. `retryAfterMs` is for how long, if it said. */
export class RateLimitError extends Error {
  constructor(retryAfterMs) {
    super('Rate limited');
    this.retryAfterMs = retryAfterMs;
  }
}

const settingsOf = oncePerKey((id, origin, userAgent) =>
  defineSourceSettings({ id, origin, userAgent }),
);

/** Retry-After is either seconds or a date. */
const waitOf = (header) => Number(header) * 1000 || Date.parse(header) - now();

/** The `get(path, query)` that a source's adapter calls. It resolves to the body as text. */
export const createGet = (source, signal) => async (path, query) => {
  const { baseUrl, userAgent } = settingsOf(source.id, source.origin, source.userAgent)();
  const url = `${baseUrl}${path}${query ? `?${new URLSearchParams(query)}` : ''}`;
  const response = await fetch(url, { signal, headers: { 'User-Agent': userAgent } });
  const body = await response.text();
  if (response.status === 429)
    throw new RateLimitError(waitOf(response.headers.get('Retry-After')));
  if (!response.ok) throw new Error(`HTTP ${response.status}`);
  return body;
};
