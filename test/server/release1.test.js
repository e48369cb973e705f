import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

import { ask, newMessage } from '../../dev/eval/ask.js';
import { accountsOn } from '../support/accounts.js';
import { useBackend } from '../support/backend.js';

const backend = await useBackend();
const [free, paid] = [await backend.newUser(), await backend.newUser()];

// What release 1.0's server saved and replied, once each account had spent two messages.
const { at, documents, replies } = JSON.parse(
  readFileSync(new URL('../fixtures/1.0/server.json', import.meta.url), 'utf8')
    .replaceAll('FREE_UID', free.uid)
    .replaceAll('PAID_UID', paid.uid),
  (_key, value) => (value?._seconds ? new Date(value._seconds * 1000) : value),
);
await backend.controls.setSource('all', 'fail');
await backend.controls.setClock(at);
await Promise.all(Object.entries(documents).map(([path, data]) => backend.db.doc(path).set(data)));

test('the feeds that release 1.0 saved give every field that they gave then', async () => {
  for (const [path, reply] of Object.entries(replies)) {
    const { body } = await backend.get(path);
    assert.deepEqual(body, { ...body, ...reply }, path);
  }
});

test('its Premium and its counts hold, and its requests are answered', async () => {
  const thread = [
    newMessage('What is RSI?'),
    newMessage('A gauge.', 'assistant'),
    newMessage('Explain'),
  ];
  const context = { currency: 'EUR', timeZone: 'UTC', about: { kind: 'topic', id: 'halving' } };
  const left = async (user) => (await ask(backend, user, thread, { context })).done.remaining;
  assert.deepEqual([await left(free), await left(paid)], [7, 97]);
  assert.equal(await accountsOn(backend).isPremium(paid), true);
});

test('its account and receipt can be deleted', async () => {
  await backend.request('DELETE', 'account', paid);
  assert.deepEqual(await accountsOn(backend).documentsNaming(paid.uid), []);
});
