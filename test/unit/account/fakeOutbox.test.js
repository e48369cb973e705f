import assert from 'node:assert/strict';
import { test } from 'node:test';

import { postJson } from '../../../dev/fakes/postJson.js';
import { LOOPBACK } from '../../../dev/setup/ports.js';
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
