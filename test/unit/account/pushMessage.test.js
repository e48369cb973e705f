import assert from 'node:assert/strict';
import { test } from 'node:test';

import { pushMessageSchema } from '../../../src/domain/account/pushMessage.js';

const screenOf = (screen) => pushMessageSchema.parse({ title: 'News', screen }).screen;

test('a push message can open a screen of the app', () => {
  for (const path of ['/', '/on-chain', '/courses/basics']) assert.equal(screenOf(path), path);
});

test('any other target is dropped, and the message still shows', () => {
  for (const target of ['https://example.com', '//example.com', 'news', '/a?b=c', '/../a', 7]) {
    assert.equal(screenOf(target), undefined);
  }
});
