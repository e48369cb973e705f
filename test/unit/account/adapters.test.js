import assert from 'node:assert/strict';
import { createHmac } from 'node:crypto';
import { test } from 'node:test';

import { codeRef } from '../../../functions/src/accounts/documents.js';
import { handInReceipt } from '../../../functions/src/accounts/receipts.js';
import { sendCode, signInChannels } from '../../../functions/src/accounts/signIn.js';
import { adapters } from '../../../functions/src/adapters.js';

test('a server with no adapters offers no sign-in and takes no receipt', async () => {
  assert.deepEqual(signInChannels(), []);
  const unavailable = { status: 503, code: 'unavailable' };
  await assert.rejects(sendCode({ channel: 'mail', to: 'ada@example.com' }), unavailable);
  await assert.rejects(handInReceipt('ada', 'receipt'), unavailable);
});

test('a verifier that leaves out the expiry grants nothing', async (t) => {
  adapters.receipts = { verifyReceipt: async () => ({ purchaseId: 'one' }) };
  t.after(() => delete adapters.receipts);
  await assert.rejects(handInReceipt('ada', 'receipt'), { status: 503, code: 'adapter_failed' });
});

test('a recipient’s documents can be found only with the server’s key', () => {
  process.env.DIGEST_KEY = 'the key';
  const keyed = createHmac('sha256', 'the key').update('["+447700900123"]').digest('hex');
  assert.equal(codeRef('+447700900123').id, keyed);
});
