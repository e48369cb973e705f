import assert from 'node:assert/strict';
import { test } from 'node:test';

import { useBackend } from '../support/backend.js';

const { controls, get } = await useBackend();

// Reads that come together are spread over all of the emulator's workers.
const readTogether = (path) =>
  Promise.all(Array.from({ length: 8 }, async () => (await get(path)).body));

test('every worker shows a set price on its very next read', async () => {
  for (const price of [70_000, 41_500.25]) {
    await controls.setPrice(price);
    const quotes = await readTogether('quote');
    assert.deepEqual(new Set(quotes.map(({ priceUsd }) => priceUsd)), new Set([price]));
  }
});

test('the server follows the clock forward and back', async () => {
  for (const date of ['2035-05-05', '2024-04-21']) {
    await controls.setClock(`${date}T12:00:00Z`);
    assert.equal((await get('quote')).body.at.slice(0, 10), date);
  }
});
