import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';

import { postJson } from '../../../dev/fakes/postJson.js';
import { createSubscription } from '../../../dev/fakes/subscription.js';
import { LOOPBACK } from '../../../dev/setup/ports.js';
import { makeTempDir } from '../../../dev/setup/tempDir.js';
import { startSimulator } from '../../../dev/simulator/startSimulator.js';

test('each code that the fakes receive goes to the launcher’s log', async (t) => {
  const lines = [];
  const { url, stop } = await startSimulator({
    host: LOOPBACK,
    port: 0,
    log: (line) => lines.push(line),
  });
  t.after(stop);

  await postJson(`${url}/fake-outbox/mail`, { to: 'ada@example.com', text: '012345 is your code' });
  assert.deepEqual(lines, ['Sign-in code for ada@example.com: 012345']);
});

test('the fake store’s purchase outlives a restart of the launcher', () => {
  const options = { clock: Date, savedFile: path.join(makeTempDir(), 'saved', 'fakes.json') };
  const first = createSubscription(options);
  first.start({ months: 1 });
  const bought = first.current();

  assert.ok(bought.endsAt > Date.now());
  assert.deepEqual(createSubscription(options).current(), bought);
});
