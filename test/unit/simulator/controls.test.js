import { sentimentOf } from '@satlight/core/sentiment';
import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';

import { runControl } from '../../../dev/simulator/controls/client.js';
import { useSimulator } from './useSimulator.js';

const GEMINI = 'api.gemini.com/v2/ticker/BTCUSD';
const HEIGHT = 'mempool.space/api/blocks/tip/height';

const { url, controls, get, json, candles, price } = await useSimulator();

beforeEach(async () => {
  await controls.reset();
  await controls.setClock('2027-03-03T12:30:00Z');
});

test('a frozen market holds its price and height over midnight, until it is resumed', async () => {
  await controls.freeze();
  const [heldPrice, heldHeight] = [await price(), await json(HEIGHT)];
  await controls.advanceClock('1d');
  assert.deepEqual([await price(), await json(HEIGHT)], [heldPrice, heldHeight]);
  assert.deepEqual(
    (await candles(86400, 2)).map(({ c }) => c),
    [heldPrice, heldPrice],
  );

  await controls.resume();
  assert.notEqual(await price(), heldPrice);
  assert.equal(await json(HEIGHT), heldHeight + 144);
});

test('a set price is the same on every exchange and closes the open candle', async () => {
  await controls.setPrice(70_000, 25);
  const { open, close } = await json(GEMINI);
  const bitfinex = await json('api-pub.bitfinex.com/v2/ticker/tBTCUSD');

  assert.deepEqual([open, close], ['56000', '70000']);
  assert.deepEqual(bitfinex.slice(4, 7), [14_000, 0.25, 70_000]);
  assert.equal((await candles(3600, 1))[0].c, 70_000);
});

for (const date of ['2018-12-16', '2020-03-13', '2021-11-09', '2027-03-03', '2040-01-01']) {
  test(`any sentiment can be set on ${date}, and the price stays`, async () => {
    await controls.setClock(`${date}T09:00:00Z`);
    await controls.freeze();
    const [lastWholeDay] = await candles(86400, 2);

    for (const score of [0, 20, 21, 50, 85, 100]) {
      await controls.setSentiment(score);
      const days = (await candles(86400, 400)).slice(0, -1);
      assert.equal(Math.round(sentimentOf(days).score), score);
      assert.equal(days.at(-1).c, lastWholeDay.c);
    }
  });
}

test('one source can fail, limit, break or hang while the others answer', async () => {
  await controls.setSource('gemini', 'fail');
  assert.equal((await get(GEMINI)).status, 503);
  await controls.setSource('gemini', 'limit');
  assert.equal((await get(GEMINI)).status, 429);
  await controls.setSource('gemini', 'broken');
  await assert.rejects(json(GEMINI), SyntaxError);
  assert.deepEqual((await controls.requests()).gemini, Array(3).fill('/v2/ticker/BTCUSD'));

  await controls.setSource('gemini', 'hang');
  await assert.rejects(get(GEMINI, { signal: AbortSignal.timeout(200) }), { name: 'TimeoutError' });
  assert.equal((await get(HEIGHT)).status, 200);

  await controls.reset();
  assert.deepEqual((await controls.requests()).gemini, []);
  assert.equal((await get(GEMINI)).status, 200);
});

test('a bad call is refused with the reason, and changes nothing', async () => {
  await controls.setPrice('70000');
  await assert.rejects(controls.setPrice('a lot'), /Usage: setPrice <usd> \[change24hPct\]/);
  await assert.rejects(controls.setPrice(0), /Too small/);
  await assert.rejects(controls.setSentiment(101), /Too big/);
  await assert.rejects(controls.advanceClock('soon'), /followed by s, m, h or d/);
  await assert.rejects(controls.setClock('1999-01-01'), /must stay between/);
  await assert.rejects(runControl(url, 'constructor', []), /no control named constructor/);
  assert.equal(await price(), 70_000);
});
