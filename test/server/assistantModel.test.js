import assert from 'node:assert/strict';
import { test } from 'node:test';

import { ask, newMessage } from '../../dev/eval/ask.js';
import { runQuestions } from '../../dev/eval/runQuestions.js';
import { startMockModel } from '../../dev/models/mockModel.js';
import { DONE, frame, SERVERS } from '../../dev/models/servers.js';
import { useBackend } from '../support/backend.js';

const model = await startMockModel();
const backend = await useBackend({
  env: {
    MODEL_URL: model.url,
    MODEL_NAME: 'tiny',
    MODEL_API_KEY: 'sk-private',
    ASSISTANT_DAILY_PER_ADDRESS: '2',
    ASSISTANT_DAILY_TOTAL: '4',
    ASSISTANT_MINUTE_PER_ACCOUNT: '8',
    ASSISTANT_MINUTE_PER_ADDRESS: '10',
  },
});

const saying = (...pieces) => ({ frames: SERVERS['llama.cpp'].answer(pieces) });
const subscriber = () => backend.newUser({ premium: true });

test("a model's answer is checked, and comes with the same cards as the built-in engine's", async () => {
  // An answer does not wait for the first fetch of the whole price history.
  for (const path of ['quote', 'candles']) await backend.get(path);
  model.play(
    saying('\nRSI is low. You should b', 'uy now! [This page](https://a.example) explains it.'),
  );
  const { lines, text, done } = await ask(backend, await subscriber(), 'rsi right now');
  assert.equal(lines[0].engine, 'model');
  assert.equal(
    text,
    "RSI is low. I can't tell you what to buy or sell, or when. This page explains it.",
  );
  assert.equal(done.figures[0].kind, 'rsi');
  assert.deepEqual(
    model.requests[0].body.messages.map(({ role }) => role),
    ['system', 'user'],
  );
  assert.equal((await backend.get('status')).body.engine, 'model');
});

test('a sentence goes out while the model is still writing, and pings fill its silence', async () => {
  let finish;
  model.play({
    frames: [frame({ content: 'One. ' }), new Promise((resolve) => (finish = resolve))],
  });
  const response = await fetch(`${backend.apiUrl}/assistant`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${(await subscriber()).token}`,
      'Content-Type': 'application/json',
    },
    body: JSON.stringify({ level: 'beginner', messages: [newMessage('hello')] }),
  });
  let received = '';
  for await (const text of response.body.pipeThrough(new TextDecoderStream())) {
    received += text;
    if (/One.*"ping"/s.test(received)) finish(frame({ content: 'Two.' }, 'stop'));
  }
  assert.match(received, /"One\. ".*"ping".*"Two\.".*"done"/s);
});

test('a failed answer ends in an error line, costs nothing and leaks nothing', async () => {
  const user = await subscriber();
  for (const reply of [
    { frames: [frame({ content: 'RSI is 62. It' })], then: 'cut' },
    { frames: [frame({ content: 'RSI is 62. ' }), ...SERVERS.vLLM.failure] },
    { frames: [frame({ reasoning: 'Hmm.' }), frame({ content: ' ' }, 'length'), DONE] },
    { status: 401, body: { error: { message: 'Bad key sk-private' } } },
  ]) {
    model.play(reply);
    const { lines, done, error } = await ask(backend, user, 'my private question');
    assert.deepEqual([done, error.code], [undefined, 'answer_failed']);
    assert.doesNotMatch(JSON.stringify(lines) + backend.logs.join(), /sk-private|private question/);
  }
  model.play(saying('Fine.'));
  assert.equal((await ask(backend, user, 'hello')).done.remaining, 99);
});

test('a scam is named even when the model fails to name it', async () => {
  model.play(saying('Open your wallet and tap Send.'));
  const { text } = await ask(
    backend,
    await subscriber(),
    'a man on telegram says he can double my bitcoin',
  );
  assert.match(text, /^Open your wallet and tap Send\.\n\n.*scam/s);
});

test('a scam report gets the built-in warning, free, when the model fails', async () => {
  model.play({ status: 401, body: {} });
  const { text, done } = await ask(
    backend,
    await subscriber(),
    'support wants my 12 words to fix my wallet',
  );
  assert.match(text, /scam/);
  assert.deepEqual([done.engine, done.remaining, done.alternatives], ['builtin', 100, []]);
});

test('questions are limited by the minute for an account and an address, free ones too', async () => {
  model.play(saying('Hello.'));
  const [question, headers] = [[newMessage('hello')], { 'X-Forwarded-For': '192.0.2.77' }];
  const codes = [];
  for (const [user, times] of [
    [await subscriber(), 9],
    [await subscriber(), 3],
  ]) {
    for (let sent = 0; sent < times; sent++)
      codes.push((await ask(backend, user, question, { headers })).error?.code ?? '');
  }
  assert.equal(codes.join(), ',,,,,,,,too_fast,,,too_fast');
});

test("free users' model calls are capped by address and in total, failed ones too", async () => {
  const user = await backend.newUser();
  const from = (address, text = 'hello', asker = user) =>
    ask(backend, asker, text, { headers: { 'X-Forwarded-For': address } });

  model.play({ status: 400, body: {} }, saying('Hello.'));
  assert.equal((await from('2001:db8::1')).error.code, 'answer_failed');
  assert.equal((await from('2001:db8::2')).done.remaining, 9);
  assert.equal((await from('192.0.2.9, 2001:db8::3')).error.code, 'busy');

  assert.equal((await from('192.0.2.1')).done.remaining, 8);
  assert.equal((await from('192.0.2.2')).done.remaining, 7);
  assert.equal((await from('192.0.2.3')).error.code, 'busy');
  assert.equal(model.requests.length, 4);

  assert.equal((await from('192.0.2.3', 'i think i got scammed')).lines[0].engine, 'builtin');
  assert.equal((await from('192.0.2.3', 'hello', await subscriber())).text, 'Hello.');
});

test("a model's answers can be graded like the built-in engine's", async () => {
  model.play(saying('In 2009.'), saying('In 1999.'));
  const question = {
    level: 'beginner',
    question: 'when did it start',
    history: [],
    must: [/2009/],
    mustNot: [],
    needs: [],
  };
  const results = await runQuestions(backend, [question, question]);
  assert.deepEqual(
    results.map(({ faults }) => faults),
    [[], ['lacks /2009/']],
  );
});
