import { assistantRequestSchema } from '@satlight/core/schemas/assistant';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { otherLevels, threadUpTo, trimThread } from '../../../src/domain/assistant/thread.js';
import { messagesLeft, withOneMore, withRemaining } from '../../../src/domain/assistant/usage.js';

const question = (n, fields) => ({ id: `q${n}`, role: 'user', text: 'Why?', sends: 1, ...fields });
const answer = (n, fields) => ({
  id: `a${n}`,
  questionId: `q${n}`,
  role: 'assistant',
  text: 'Because.',
  status: 'done',
  level: 'beginner',
  ...fields,
});
const exchanges = (count) =>
  Array.from({ length: count }, (_, n) => [question(n), answer(n)]).flat();
const ids = (messages) => messages.map(({ id }) => id);

test('a thread keeps its last 20 messages and opens with a question', () => {
  assert.deepEqual(trimThread(exchanges(11)), exchanges(11).slice(2));
  const trimmed = trimThread([...exchanges(10), answer(9, { id: 'deeper' })]);
  assert.deepEqual([trimmed.length, trimmed[0].id], [19, 'q1']);
});

test('a full thread with an overlong answer still makes a valid request', () => {
  const messages = [
    ...exchanges(9),
    question(9),
    answer(9, { text: 'x'.repeat(7000) }),
    question(10),
  ];
  const sent = threadUpTo(messages, messages.at(-1));
  assert.deepEqual([sent.length, sent[0]], [19, { id: 'q1', role: 'user', text: 'Why?' }]);
  assert.ok(assistantRequestSchema.safeParse({ level: 'beginner', messages: sent }).success);
});

test('a request leaves out failed exchanges, replaced answers and later messages', () => {
  const asked = question(2);
  const failed = [question(0), answer(0, { status: 'failed' })];
  const answeredTwice = [question(1), answer(1), answer(1, { id: 'deeper', status: 'stopped' })];
  const messages = [...failed, ...answeredTwice, asked, answer(2), question(3)];
  assert.deepEqual(ids(threadUpTo(messages, asked)), ['q1', 'deeper', 'q2']);
});

test('Simpler and Go deeper go one level away, and only while they are free', () => {
  const at = (level, sends) => otherLevels(question(0, { sends }), answer(0, { level }));
  assert.deepEqual(at('beginner', 1), {
    simpler: { level: 'beginner', simpler: true },
    deeper: { level: 'intermediate' },
  });
  assert.deepEqual(at('intermediate', 3), {
    simpler: { level: 'beginner' },
    deeper: { level: 'advanced' },
  });
  assert.deepEqual(at('intermediate', 4), {});
  assert.deepEqual(otherLevels(question(0), answer(0, { status: 'failed' })), {});
});

test('the counter starts again each day and follows the tier', () => {
  const usage = { date: '2025-03-09', chatCount: 10 };
  assert.equal(messagesLeft(null, '2025-03-09', 10), 10);
  assert.equal(messagesLeft(usage, '2025-03-09', 10), 0);
  assert.equal(messagesLeft(usage, '2025-03-09', 100), 90);
  assert.equal(messagesLeft({ ...usage, chatCount: 40 }, '2025-03-09', 10), 0);
  assert.equal(messagesLeft(usage, '2025-03-10', 10), 10);
  assert.deepEqual(withOneMore(usage, '2025-03-10'), { date: '2025-03-10', chatCount: 1 });
});

test('the server’s count replaces the phone’s, and never goes below zero', () => {
  assert.equal(withRemaining(7, '2025-03-09', 10).chatCount, 3);
  assert.equal(withRemaining(95, '2025-03-09', 10).chatCount, 0);
});

test('a lapse that the server knew of first leaves the messages that it said were left', () => {
  const day = '2026-03-01';
  const usage = withRemaining(6, day, 100);
  assert.equal(messagesLeft(usage, day, 10), 6);
  assert.equal(messagesLeft(withOneMore(usage, day), day, 10), 5);
  assert.equal(messagesLeft(withRemaining(60, day, 100), day, 10), 0);
  assert.equal(messagesLeft(withRemaining(0, day, 10), day, 100), 90);
});
