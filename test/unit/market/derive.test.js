import assert from 'node:assert/strict';
import { test } from 'node:test';

import { derive } from '../../../functions/src/cache/derive.js';

test('a derived value is kept for the same inputs, and worked out again for fewer', () => {
  const listOf = derive((...items) => items);
  assert.equal(listOf(1, 2), listOf(1, 2));
  assert.deepEqual([listOf(1), listOf()], [[1], []]);
});
