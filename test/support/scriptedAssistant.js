import cors from 'cors';
import express from 'express';
import { EventEmitter, on, once } from 'node:events';
import pTimeout from 'p-timeout';

import { WAIT_LIMIT_MS } from './appPage.js';

const ENDPOINT = '**/api/assistant';

export const jsonLine = (line) => `${JSON.stringify(line)}\n`;

function replyTo(request, response) {
  const write = (bytes) => new Promise((resolve) => response.write(bytes, resolve));
  const send = (line) => write(jsonLine(line));
  const now = new Date().toISOString();
  const ending = {
    remaining: 9,
    resetAt: now,
    sources: [],
    figures: [],
    followUps: [],
    portfolioCard: false,
  };

  return {
    request: request.body,
    write,
    send,
    start: (line) => send({ type: 'start', dataAsOf: now, engine: 'model', ...line }),
    text: (text) => send({ type: 'text', text }),
    done: (line) => response.end(jsonLine({ type: 'done', ...ending, ...line })),
    drop: () => response.destroy(),
    closed: once(response, 'close'),
  };
}

/**
 * Sends a page's questions to a server that the caller answers line by line, over a real
 * connection. `next()` waits for a question, and `handBack()` returns to the real assistant.
 */
export async function scriptAssistant(page) {
  const questions = new EventEmitter();
  const asked = on(questions, 'asked');
  const server = express()
    .use(cors(), express.json({ limit: '1mb' }))
    .use((request, response) =>
      questions.emit('asked', replyTo(request, response.type('application/x-ndjson'))),
    )
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  page.on('close', () => server.close().closeAllConnections());

  const url = `http://127.0.0.1:${server.address().port}/`;
  await page.route(ENDPOINT, (route) => route.continue({ url }));
  return {
    next: async () => (await pTimeout(asked.next(), { milliseconds: WAIT_LIMIT_MS })).value[0],
    handBack: () => page.unroute(ENDPOINT),
  };
}
