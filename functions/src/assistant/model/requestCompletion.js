import { setTimeout as wait } from 'node:timers/promises';

import { ModelError } from './modelError.js';

const DEFAULT_RETRY_MS = 500;
const LONGEST_RETRY_MS = 10_000;

/** Ollama reads only `max_tokens`, and OpenAI's reasoning models refuse it: these addresses did. */
const refusesMaxTokens = new Set();

function post(settings, messages, capName, signal) {
  return fetch(`${settings.MODEL_URL.replace(/\/+$/, '')}/chat/completions`, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      ...(settings.MODEL_API_KEY && { Authorization: `Bearer ${settings.MODEL_API_KEY}` }),
    },
    body: JSON.stringify({
      model: settings.MODEL_NAME,
      messages,
      stream: true,
      temperature: settings.MODEL_TEMPERATURE,
      [capName]: settings.MODEL_MAX_TOKENS,
    }),
    signal,
  });
}

function retryDelayMs(headers) {
  if (headers.has('retry-after-ms')) return Number(headers.get('retry-after-ms'));
  const after = headers.get('retry-after');
  if (!after) return DEFAULT_RETRY_MS;
  return Number.isNaN(Number(after)) ? Date.parse(after) - Date.now() : Number(after) * 1000;
}

const mayPass = (status, body) =>
  status >= 500 || (status === 429 && !body.includes('insufficient_quota'));

/** Opens a streamed chat completion, trying once more where the refusal says that may work. */
export async function requestCompletion(settings, messages, signal, hasRetried = false) {
  const capName = refusesMaxTokens.has(settings.MODEL_URL) ? 'max_completion_tokens' : 'max_tokens';
  const response = await post(settings, messages, capName, signal);
  if (response.ok) return response;

  const { status, headers } = response;
  const body = await response.text();
  if (status === 400 && capName === 'max_tokens' && body.includes('max_completion_tokens')) {
    refusesMaxTokens.add(settings.MODEL_URL);
    return requestCompletion(settings, messages, signal, hasRetried);
  }

  const delayMs = retryDelayMs(headers);
  if (!hasRetried && mayPass(status, body) && delayMs <= LONGEST_RETRY_MS) {
    await wait(Math.max(0, delayMs), undefined, { signal });
    return requestCompletion(settings, messages, signal, true);
  }
  // The body stays out of the log, since servers quote the key or the question in it.
  throw new ModelError(`HTTP ${status}`);
}
