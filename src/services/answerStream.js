import { streamLineSchema } from '@satlight/core/schemas/assistant';
import { fetch } from 'expo/fetch';

import { createLineParser } from '@/domain/assistant/jsonLines';

import { serverUrl } from './http';
import { withIdentity } from './identity';
import { RequestError, withTimeout } from './requestError';

async function post(body, headers, signal) {
  const response = await fetch(serverUrl('assistant'), {
    method: 'POST',
    headers: { ...headers, 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
    signal,
  });
  if (response.ok) return response.body.getReader();
  const refusal = await response.json();
  throw new RequestError({ ...refusal.error, status: response.status });
}

async function readAnswer(body, signal, onLine) {
  const reader = await withIdentity((headers) => withTimeout(post(body, headers, signal)));
  const parseLines = createLineParser();

  async function nextLines() {
    const { done, value } = await reader.read();
    if (done) throw new RequestError();
    const lines = parseLines(value);
    return lines.length > 0 ? lines.map((line) => streamLineSchema.parse(line)) : nextLines();
  }

  while (true) {
    for (const line of await withTimeout(nextLines())) {
      if (!signal.aborted) onLine(line);
      if (line.type === 'error') throw new RequestError(line);
      if (line.type === 'done') return line;
    }
  }
}

/**
 * Asks the assistant once, and passes each line of its reply to `onLine`. `ending` resolves to
 * the `done` line, or to null after `stop()`. It rejects with a RequestError if the reply is
 * refused, breaks off or falls silent.
 */
export function streamAnswer(body, onLine) {
  const connection = new AbortController();
  const stop = () => connection.abort();

  const ending = new Promise((resolve, reject) => {
    connection.signal.addEventListener('abort', () => resolve(null));
    readAnswer(body, connection.signal, onLine).then(resolve, (error) =>
      reject(error instanceof RequestError ? error : new RequestError()),
    );
  });
  return { ending: ending.finally(stop), stop };
}
