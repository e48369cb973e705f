import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  afterKey,
  convert,
  entrySchema,
  roundSums,
} from '../../../src/domain/dashboards/converter.js';

const type = (unit, keys) => [...keys].reduce((typed, key) => afterKey({ unit, typed }, key), '0');

test('money, sats and bitcoin convert to the nearest sat', () => {
  const at70k = (unit, typed) => convert({ unit, typed }, 70_000);
  assert.deepEqual(at70k('money', '10'), { money: 10, sats: 14_286 });
  assert.deepEqual(at70k('sats', '50000'), { money: 35, sats: 50_000 });
  assert.deepEqual(at70k('btc', '0.29'), { money: 20_300, sats: 29_000_000 });
  assert.deepEqual(at70k('money', '0.'), { money: 0, sats: 0 });
});

test('keys make only an amount that the unit can hold', () => {
  assert.equal(type('money', '007..509'), '7.50');
  assert.equal(type('btc', '.000000019'), '0.00000001');
  assert.equal(type('btc', '21000001'), '2100000');
  assert.equal(type('sats', '1.000'), '1000');
  assert.equal(type('sats', ['5', 'delete', 'delete']), '0');
});

test('the ready sums suit the currency', () => {
  assert.deepEqual(roundSums(0.3), [1, 10, 100, 1000]);
  assert.deepEqual(roundSums(155), [100, 1000, 10_000, 100_000]);
});

test('a saved amount that makes no sense is forgotten', () => {
  assert.deepEqual(entrySchema.parse({ unit: 'eth', typed: '-1' }), { unit: 'money', typed: null });
});
