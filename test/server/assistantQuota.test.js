import assert from 'node:assert/strict';
import { test } from 'node:test';

import { ask, newMessage } from '../../dev/eval/ask.js';
import { useBackend } from '../support/backend.js';

const backend = await useBackend();

// Noon tomorrow, so that no test runs across a midnight.
const day = new Date(Date.now() + 86_400_000).toISOString().slice(0, 10);
const setTime = (time) => backend.controls.setClock(`${day}T${time}:00.000Z`);
await setTime('12:00');

const askTimes = (user, times, options) =>
  Promise.all(Array.from({ length: times }, () => ask(backend, user, 'What is a block?', options)));

test('of 20 questions at once exactly 10 are answered, and then only help with a scam is', async () => {
  const user = await backend.newUser();
  const replies = await askTimes(user, 20);
  const left = replies.flatMap(({ done }) => done?.remaining ?? []);
  assert.deepEqual(left.sort(), [0, 1, 2, 3, 4, 5, 6, 7, 8, 9]);
  assert.equal(
    replies.filter(({ status, error }) => status === 429 && error.code === 'daily_limit').length,
    10,
  );

  const { text, done } = await ask(backend, user, 'support wants my 12 words to fix my wallet');
  assert.match(text, /scam/);
  assert.equal(done.remaining, 0);
});

test('a question comes three more times free, but not with other words', async () => {
  const user = await backend.newUser();
  const question = newMessage('What is a block?');
  const left = [];
  for (const message of [
    question,
    question,
    question,
    question,
    question,
    { ...question, text: 'And a node?' },
  ]) {
    left.push((await ask(backend, user, [message])).done.remaining);
  }
  assert.deepEqual(left, [9, 9, 9, 9, 8, 7]);
  const saved = await backend.db.doc(`assistantUsage/${user.uid}`).get();
  assert.doesNotMatch(JSON.stringify(saved.data()), /block|node/);
});

test('premium gives 100 messages, which the accounts on one receipt share', async () => {
  const users = [await backend.newUser(), await backend.newUser()];
  const left = [];
  for (const user of users) {
    await backend.db
      .doc(`entitlements/${user.uid}`)
      .set({ premium: true, expiresAt: null, receiptId: 'shared' });
    left.push((await ask(backend, user, 'hello')).done.remaining);
  }
  assert.deepEqual(left, [99, 98]);
});

test('a time zone that the server does not know counts as UTC', async () => {
  const { done } = await ask(backend, await backend.newUser(), 'hello', {
    context: { timeZone: 'Mars/Olympus' },
  });
  assert.equal(Date.parse(done.resetAt), Date.parse(day) + 86_400_000);
});

test('messages return at local midnight, and a change of time zone brings no extra day', async () => {
  const user = await backend.newUser();
  const question = [newMessage('hello')];
  const from = async (timeZone, thread = 'hello') =>
    (await ask(backend, user, thread, { context: { timeZone } })).done;

  assert.equal((await from('Asia/Tokyo', question)).resetAt, `${day}T15:00:00.000Z`);
  await setTime('14:30');
  assert.equal((await from('Australia/Brisbane')).remaining, 8);

  await setTime('15:01');
  assert.equal((await from('Asia/Shanghai', question)).remaining, 10);
  assert.equal((await from('Asia/Shanghai')).remaining, 9);
  await setTime('16:01');
  assert.equal((await from('Asia/Bangkok')).remaining, 8);
});

test('a choice that was offered, and an amount that was asked for, come free', async () => {
  const user = await backend.newUser();
  const { done } = await ask(backend, user, 'it went funny after the thing with the wallet');
  for (const choice of done.choices) {
    const chosen = (await ask(backend, user, choice)).done;
    assert.deepEqual([chosen.understood, chosen.remaining, chosen.alternatives], [choice, 9, []]);
  }

  const question = newMessage('What rise would undo a fall?');
  const { reading } = (await ask(backend, user, [question])).done;
  const thread = [question, { ...newMessage('Which fall?', 'assistant'), reading }];
  const first = await ask(backend, user, [...thread, newMessage('75%')]);
  assert.match(first.text, /300%/);
  assert.equal(first.done.remaining, 8);
  assert.equal((await ask(backend, user, [...thread, newMessage('50%')])).done.remaining, 7);
});

test('the brief and the tutor cost no message', async () => {
  const user = await backend.newUser();
  for (const question of [
    'what did I miss?',
    'What should I learn next?',
    'quiz me on wallets',
    'what did I get wrong?',
  ]) {
    assert.equal((await ask(backend, user, question)).done.remaining, 10, question);
  }
});

test('an answer that never arrived is given back once, three times a day', async () => {
  const user = await backend.newUser();
  const questions = Array.from({ length: 6 }, () => newMessage('hello'));
  const replies = [];
  for (const [at, question] of questions.entries()) {
    const lost = questions.slice(0, at).map(({ id }) => id);
    replies.push(await ask(backend, user, [question], { lost }));
  }
  assert.equal(replies.map(({ done }) => done.remaining).join(), '9,9,9,9,8,7');
  // From the fourth on, the first line says that the message is spent.
  assert.equal(replies.map(({ lines }) => lines[0].remaining).join(), ',,,9,8,7');
});
