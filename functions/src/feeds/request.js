import { now } from '../clock.js';
import { RateLimitError } from './rateLimitError.js';
import { baseUrlOf, userAgentOf } from './settings.js';

/** Retry-After is either seconds or a date. */
const waitOf = (header) => Number(header) * 1000 || Date.parse(header) - now();

/** The `get(path, query)` that a source's adapter calls. It resolves to the body as text. */
export const createGet = (source, signal) => async (path, query) => {
  const url = `${baseUrlOf(source)}${path}${query ? `?${new URLSearchParams(query)}` : ''}`;
  const response = await fetch(url, { signal, headers: { 'User-Agent': userAgentOf(source) } });
  const { ok, status, headers } = response;
  const body = await response.text();
  if (status === 429) throw new RateLimitError(waitOf(headers.get('Retry-After')));
  if (!ok) throw new Error(`HTTP ${status}`);
  return body;
};
