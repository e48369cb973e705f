import assert from 'node:assert/strict';
import { test } from 'node:test';

import { rankOf, totalsBy, withOther } from '../../../src/domain/holders/lists.js';
import { stepsOf } from '../../../src/domain/holders/steps.js';

const holder = (region, btc, kind = 'company') => ({
  name: 'Acme',
  aliases: [],
  kind,
  region,
  btc,
});
const HOLDERS = [
  holder('Europe', 50, 'country'),
  holder('Asia', 30),
  holder('Asia', 30),
  holder('Africa', 5),
  holder('Oceania', 2),
];

test('the smallest totals join as Other, and nothing is lost', () => {
  const shown = (count) =>
    withOther(totalsBy(HOLDERS, 'region'), count).map(({ name, btc }) => `${name} ${btc}`);

  assert.deepEqual(shown(3), ['Asia 60', 'Europe 50', 'Other 7']);
  assert.deepEqual(shown(4), ['Asia 60', 'Europe 50', 'Africa 5', 'Oceania 2']);
});

test('a holder is ranked among its own kind, and equals share a place', () => {
  assert.deepEqual(rankOf(HOLDERS[2], HOLDERS), { place: 1, of: 4 });
  assert.deepEqual(rankOf(HOLDERS[3], HOLDERS), { place: 3, of: 4 });
});

test('what no trade accounts for is set apart, to the sat', () => {
  const history = [{ btc: 0.1 }, { btc: 0.3, traded: 0.2 }, { btc: 10.3, traded: 4 }, { btc: 9 }];
  assert.deepEqual(
    stepsOf(history).map(({ unexplained }) => unexplained),
    [null, 0, 6, -1.3],
  );
});
