import { SCREENS } from '@satlight/core/schemas/assistant';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createLineParser } from '../../../src/domain/assistant/jsonLines.js';
import { linkTarget } from '../../../src/domain/reading/links.js';
import { closeUnfinished, plainText } from '../../../src/domain/reading/markdownText.js';

test('lines that arrive one byte at a time are read whole', () => {
  const parse = createLineParser();
  const bytes = Buffer.from('{"text":"₿1 costs €64,000 – today"}\n\n{"type":"ping"}\n{"cut');
  assert.deepEqual(
    [...bytes].flatMap((byte) => parse(Uint8Array.of(byte))),
    [{ text: '₿1 costs €64,000 – today' }, { type: 'ping' }],
  );
});

test('links lead to topics, lessons, screens and cited stories', () => {
  const story = { id: 'abc', url: 'https://example.com/a' };
  assert.deepEqual(linkTarget('topic:hash-rate'), { topicId: 'hash-rate' });
  assert.equal(
    linkTarget('lesson:first-wallet/back-up').route.href,
    '/courses/first-wallet/back-up',
  );
  assert.equal(linkTarget('screen:onchain').route.href, '/on-chain');
  assert.deepEqual(linkTarget('story:abc', [story]), { story });
  assert.deepEqual(
    SCREENS.filter((name) => !linkTarget(`screen:${name}`)),
    [],
  );
});

test('no other link leads anywhere', () => {
  for (const href of [
    'https://example.com/a',
    'javascript:alert(1)',
    '/paywall',
    'screen:constructor',
    'lesson:../settings',
    'story:uncited',
  ]) {
    assert.equal(linkTarget(href, [{ id: 'abc', url: 'https://example.com/a' }]), null, href);
  }
});

test('plain text keeps the words and drops the marks', () => {
  const markdown =
    '## RSI\n\n[RSI](topic:rsi) is **63** & rising.![chart](https://x.test/a.png)\n\n1. One\n2. Two\n\n> **Note**\n> Calm\n\n```\na * b\n```';
  assert.equal(
    plainText(markdown),
    'RSI\n\nRSI is 63 & rising.\n\n1. One\n2. Two\n\nNote\nCalm\n\na * b',
  );
});

test('text that is cut short shows no half-written marks', () => {
  for (const [cut, shown] of [
    ['See [the halv', 'See the halv'],
    ['See [RSI](topic:r', 'See RSI'],
    ['See [RSI](topic:rsi)', 'See [RSI](topic:rsi)'],
    ['It is **62.', 'It is **62.**'],
    ['It is **62.8*', 'It is **62.8**'],
    ['It is **62.8** and **', 'It is **62.8** and'],
  ]) {
    assert.equal(closeUnfinished(cut), shown);
  }
});
