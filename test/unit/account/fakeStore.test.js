import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';

import { createSubscription } from '../../../dev/fakes/subscription.js';
import { makeTempDir } from '../../../dev/setup/tempDir.js';

test('the fake store’s purchase outlives a restart of the launcher', () => {
  const options = { clock: Date, savedFile: path.join(makeTempDir(), 'saved', 'fakes.json') };
  const first = createSubscription(options);
  first.start({ months: 1 });
  const bought = first.current();

  assert.ok(bought.endsAt > Date.now());
  assert.deepEqual(createSubscription(options).current(), bought);
});
