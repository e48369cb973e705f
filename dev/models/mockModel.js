import { once } from 'node:events';
import { json } from 'node:stream/consumers';
import { setTimeout as wait } from 'node:timers/promises';

import { serve } from '../setup/ports.js';

async function respond(res, { status = 200, headers, body, frames, gapMs, then = 'end' }) {
  if (!frames) {
    return res
      .writeHead(status, { 'Content-Type': 'application/json', ...headers })
      .end(JSON.stringify(body));
  }
  res.writeHead(200, { 'Content-Type': 'text/event-stream' });
  for (const frame of frames) {
    if (res.destroyed) return;
    const bytes = await frame;
    await new Promise((resolve) => res.write(bytes, resolve));
    if (gapMs) await wait(gapMs);
  }
  if (then === 'end') res.end();
  if (then === 'cut') res.destroy();
}

/**
 * A chat-completions server that plays a script. `play(...replies)` sets what it answers, in order,
 * with the last repeated. A reply is `{ status, headers, body }`, or `{ frames, gapMs, then }`,
 * where a frame may be a promise and `then` is 'end', 'cut' or 'hang'.
 */
export async function startMockModel() {
  let script = [];
  const requests = [];
  const { url, stop } = await serve(async (req, res) => {
    const closed = once(res, 'close');
    requests.push({ path: req.url, headers: req.headers, body: await json(req), closed });
    await respond(res, script.length > 1 ? script.shift() : script[0]);
  });

  return {
    url: `${url}/v1`,
    requests,
    play(...replies) {
      script = replies;
      requests.length = 0;
    },
    stop,
  };
}
