import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { z } from 'zod';

import { useBackend } from '../support/backend.js';
import { ENDPOINTS } from '../support/endpoints.js';

const backend = await useBackend();

const errorSchema = z.strictObject({
  error: z.strictObject({
    code: z.string().regex(/^[a-z_]+$/),
    message: z.string().min(1).max(300),
  }),
});

const ADA = { channel: 'mail', to: 'ada@example.com' };
const GOOD_BODIES = {
  'POST entitlement': { receipt: 'receipt' },
  'POST alerts': { kind: 'price', direction: 'above', price: 1e6, currency: 'EUR', restHours: 1 },
  'POST auth/code': ADA,
  'POST push-token': { token: 'new', previous: 'old' },
  'POST auth/verify': { ...ADA, code: '123456' },
  'POST assistant': {
    level: 'beginner',
    messages: [{ id: 'one', role: 'user', text: 'What does this show?' }],
    context: {
      currency: 'USD',
      timeZone: 'UTC',
      about: { kind: 'chart', id: 'rsi', interval: '1d', range: '1Y' },
    },
  },
};
const GOOD_IDS = { rates: 'EUR', assets: 'bitcoin', cycle: 'months' };
for (const list of ['courses', 'holders', 'news']) {
  GOOD_IDS[list] = (await backend.get(list)).body.items.at(-1).id;
}

const ODD_VALUES = [null, -1, '', [], {}, '__proto__', '\0\ud800/..', 'x'.repeat(120_000)];
const ODD_IDS = ['__proto__', 'constructor', '%00', '..%2F..%2Findex.js', '₿', 'x'.repeat(8000)];
const QUERY_NAMES = ['interval', 'range', 'tags', 'cursor', 'limit', 'level'];

const unsigned = (claims) =>
  `${[{ alg: 'none' }, claims].map((part) => Buffer.from(JSON.stringify(part)).toString('base64url')).join('.')}.`;
const typed = (type, body) => ({ body, headers: { 'Content-Type': type } });

/** Copies of a value, each with one of its parts, at any depth, replaced by an odd value. */
const spoilt = (value) =>
  Object.entries(typeof value === 'object' ? value : {}).flatMap(([key, part]) =>
    [...ODD_VALUES, ...spoilt(part)].map((odd) =>
      Object.assign(structuredClone(value), { [key]: odd }),
    ),
  );

let user;
beforeEach(async () => (user = await backend.newUser({ premium: true })));

/** A reply is a success, since what an endpoint does not use is ignored, or else a clear refusal. */
async function send(method, path, options) {
  const { status, body, text } = await backend.request(method, path, { ...user, ...options });
  const about = `${status} ${text.slice(0, 200)} for ${JSON.stringify([method, path, options]).slice(0, 300)}`;
  assert.ok(status < 500 && !text.includes('"answer_failed"'), about);
  if (status >= 400) assert.ok(errorSchema.safeParse(body).success, about);
  return status;
}

for (const endpoint of ENDPOINTS) {
  const [method, pattern] = endpoint.split(' ');
  const pathWith = (id) => pattern.replace(/:\w+/, id);
  const path = pathWith(GOOD_IDS[pattern.split('/')[0]]);
  const body = GOOD_BODIES[endpoint];

  test(`${endpoint} refuses or ignores bad input, and never fails on it`, async () => {
    assert.equal(method === 'POST', body !== undefined, 'Each POST needs a good body to spoil.');

    for (const id of path === pattern ? [] : ODD_IDS) {
      assert.equal(await send(method, pathWith(id)), 404);
    }
    for (const form of [
      '#=',
      '#=%00%ff',
      '#=1&#=2',
      '#[__proto__][a]=1',
      `#=${'9'.repeat(2000)}`,
    ]) {
      const query = QUERY_NAMES.map((name) => form.replaceAll('#', name)).join('&');
      await send(method, `${path}?${query}`, { body });
    }

    for (const token of ['a.b.c', 'x'.repeat(8000), unsigned(null), unsigned({ sub: '../x' })]) {
      await send(method, path, { body, token });
    }
    for (const value of [',;q=,', '::ffff:999, %', 'x'.repeat(1500)]) {
      const names = ['Accept-Encoding', 'If-None-Match', 'Origin', 'Range', 'X-Forwarded-For'];
      await send(method, path, {
        body,
        headers: Object.fromEntries(names.map((name) => [name, value])),
      });
    }

    for (const other of ['GET', 'POST', 'PUT', 'PATCH', 'DELETE']) {
      if (!ENDPOINTS.includes(`${other} ${pattern}`)) assert.equal(await send(other, path), 404);
    }
    assert.equal(await send('OPTIONS', path), 204);
    if (method === 'GET') return;

    assert.equal(await send(method, path, { body: { text: 'x'.repeat(2_000_000) } }), 413);
    for (const odd of [undefined, [], '{"__proto__":{"premium":true}}', ...spoilt(body)]) {
      await send(method, path, { body: odd });
    }
    await send(method, path, { body: '['.repeat(50_000) + ']'.repeat(50_000) });
    for (const type of ['text/plain', 'image/png', 'application/x-www-form-urlencoded']) {
      await send(method, path, typed(type, 'channel[a]=1&to=2'));
    }
  });
}

test('what cannot be parsed at all is refused by the platform, before the function runs', async () => {
  for (const [path, options, status] of [
    ['assistant', { body: '{"level":' }, 400],
    ['assistant', typed('application/json; charset=none', '{}'), 415],
    ['assistant', { body: '{}', headers: { 'Content-Encoding': 'gzip' } }, 400],
    ['assistant', { token: 'x'.repeat(20_000) }, 431],
    ['assistant/%E0%A4%A', {}, 400],
  ]) {
    assert.equal((await backend.request('POST', path, options)).status, status);
  }
  assert.equal((await backend.get('quote')).status, 200);
});
