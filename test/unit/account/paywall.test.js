import { TIERS } from '@satlight/core/tiers';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { FEATURES, leadFor, LIMITS } from '../../../src/components/account/paywall/wording.js';

test('the Paywall lists everything in the tiers table once', () => {
  const keys = [...LIMITS, ...FEATURES].map(({ key }) => key);
  assert.deepEqual(keys.sort(), Object.keys(TIERS.premium).sort());
});

test('it opens with what was tried, and with the pitch for any other reason', () => {
  assert.equal(leadFor('alerts'), 'The free plan has 3 alerts at a time. Premium has 50.');
  assert.match(leadFor('nonsense'), /^Every course, .* 100 messages a day/);
});
