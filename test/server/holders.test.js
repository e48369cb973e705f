import { holderSchema, holdersSchema } from '@satlight/core/schemas/holders';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { useBackend } from '../support/backend.js';

const backend = await useBackend();
const subscriber = await backend.newUser({ premium: true });
const { body: list } = await backend.get('holders', subscriber);

test('the list carries no history, even for a subscriber', () => {
  assert.deepEqual(list, holdersSchema.parse(list));
  assert.ok(list.items.some(({ hasHistory }) => hasHistory));
});

test('a history is withheld from a visitor, a free user and a lapsed subscriber', async () => {
  const lapsed = await backend.newUser();
  await backend.grantPremium(lapsed.uid, new Date(0));
  const outline = list.items.find(({ id }) => id === 'strategy');

  for (const caller of [undefined, await backend.newUser(), lapsed]) {
    assert.deepEqual((await backend.get('holders/strategy', caller)).body, {
      ...outline,
      locked: true,
    });
  }
});

test('a subscriber gets the history, which no cache may keep', async () => {
  const { body, headers } = await backend.get('holders/strategy', subscriber);
  const { locked, history, btc } = holderSchema.parse(body);

  assert.equal(locked, false);
  assert.deepEqual(history[0], {
    date: '2020-08-11',
    btc: 21_454,
    traded: 21_454,
    basis: 'reported',
    source: 'Bitbo',
  });
  assert.equal(history.at(-1).btc, btc);
  assert.equal(headers.get('cache-control'), 'no-store');
});

test('a holder with one figure is not locked', async () => {
  const { id } = list.items.find(({ hasHistory }) => !hasHistory);
  assert.equal((await backend.get(`holders/${id}`)).body.locked, false);
});

test('flags and marks are served as pictures that may be cached', async () => {
  for (const [id, content] of [
    ['finland', /flag-icons-fi/],
    ['tesla', /fill="#CC0000".*<path/],
  ]) {
    const reply = await fetch(`${backend.apiUrl}/holders/${id}/logo`);
    assert.match(reply.headers.get('content-type'), /^image\/svg\+xml/);
    assert.match(reply.headers.get('cache-control'), /^public/);
    assert.match(await reply.text(), content);
  }
});

test('no company gets the mark of another with a like name', async () => {
  for (const id of [
    'riot-platforms',
    'gemini-space-station',
    'ionic-digital',
    'twenty-one-capital',
  ]) {
    assert.equal((await backend.get(`holders/${id}/logo`)).status, 404);
  }
});

test('an unknown holder is not found', async () => {
  for (const path of ['holders/atlantis', 'holders/atlantis/logo']) {
    assert.equal((await backend.get(path)).body.error.code, 'not_found');
  }
});
