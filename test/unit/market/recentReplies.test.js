import assert from 'node:assert/strict';
import { test } from 'node:test';

import { sendPublicReply, sendRecentReply } from '../../../functions/src/cache/recentReplies.js';

test('a public reply is repeated only to a GET of the same URL, and only for a second', (t) => {
  t.mock.timers.enable({ apis: ['Date'] });
  const sent = [];
  const res = { writeHead: () => res, end: (body) => sent.push(String(body)) };
  const request = (url, method = 'GET') => ({ url, method, headers: {} });

  sendPublicReply(request('/news?limit=1'), res, { items: [] });
  assert.equal(sendRecentReply(request('/news?limit=2'), res), false);
  assert.equal(sendRecentReply(request('/news?limit=1', 'POST'), res), false);
  assert.equal(sendRecentReply(request('/news?limit=1'), res), true);
  t.mock.timers.tick(1000);
  assert.equal(sendRecentReply(request('/news?limit=1'), res), false);
  assert.deepEqual(sent, ['{"items":[]}', '{"items":[]}']);
});
