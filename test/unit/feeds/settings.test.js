import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { mempool } from '../../../functions/src/feeds/sources/mempool.js';
import { SOURCES } from '../../../functions/src/feeds/sources/index.js';

/** Settings are read once, so each environment needs its own copy of the module. */
function settingsIn(env) {
  process.env = env;
  return import(`../../../functions/src/feeds/settings.js?${randomUUID()}`);
}

const enabledIn = async (env) =>
  SOURCES.filter((await settingsIn(env)).isEnabled).map(({ id }) => id);

test('a deployed server reads only the sources that are listed, and a local one reads all', async () => {
  assert.deepEqual(await enabledIn({}), []);
  assert.deepEqual(await enabledIn({ FEED_SOURCES: 'bitstamp, ecb' }), ['bitstamp', 'ecb']);
  assert.equal((await enabledIn({ FUNCTIONS_EMULATOR: 'true' })).length, SOURCES.length);
  await assert.rejects(enabledIn({ FEED_SOURCES: 'bitstmap' }), /FEED_SOURCES/);
});

test("a source's address can be changed, and FEEDS_URL overrides them all", async () => {
  const urlIn = async (env) => (await settingsIn(env)).baseUrlOf(mempool);
  const own = { FEED_MEMPOOL_URL: 'https://node.test/' };
  assert.equal(await urlIn(own), 'https://node.test');
  assert.equal(
    await urlIn({ ...own, FEEDS_URL: 'http://127.0.0.1:9' }),
    'http://127.0.0.1:9/mempool.space',
  );
});
