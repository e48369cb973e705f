import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { startMockModel } from '../../../dev/models/mockModel.js';
import { DONE, frame, SERVERS } from '../../../dev/models/servers.js';
import { streamModel } from '../../../functions/src/assistant/model/write.js';

const model = await startMockModel();
after(model.stop);

const MESSAGES = [{ role: 'user', content: 'What is RSI?' }];
const GOOD = { frames: SERVERS.OpenAI.answer(['RSI is ', '62.']) };
const FIRST_WORDS = frame({ content: 'RSI is ' });

async function complete(replies, settings) {
  model.play(...replies);
  const defaults = {
    MODEL_URL: model.url,
    MODEL_NAME: 'tiny',
    MODEL_MAX_TOKENS: 300,
    MODEL_IDLE_SECONDS: 30,
    MODEL_DEADLINE_SECONDS: 60,
  };
  let text = '';
  for await (const piece of streamModel({ ...defaults, ...settings }, { messages: MESSAGES }))
    text += piece;
  return text;
}

for (const [name, { answer, failure }] of Object.entries(SERVERS)) {
  test(`${name}'s stream gives its text and none of its reasoning`, async () => {
    assert.equal(await complete([{ frames: answer(['RSI is ', '62.']) }]), 'RSI is 62.');
  });

  test(`${name}'s failure after its first words is a failure, and is not retried`, async () => {
    await assert.rejects(
      complete([{ frames: [FIRST_WORDS, ...failure] }, GOOD]),
      /The model failed/,
    );
    assert.equal(model.requests.length, 1);
  });
}

test('the request holds only the model, the messages, the stream flag and one cap', async () => {
  await complete([GOOD], { MODEL_URL: `${model.url}/`, MODEL_API_KEY: 'secret' });
  const [{ path, headers, body }] = model.requests;
  assert.equal(path, '/v1/chat/completions');
  assert.equal(headers.authorization, 'Bearer secret');
  assert.deepEqual(body, { model: 'tiny', messages: MESSAGES, stream: true, max_tokens: 300 });
});

test('a server that refuses max_tokens gets the other cap, then and afterwards', async () => {
  const settings = { MODEL_URL: `${model.url}/reasoning` };
  const refusal = { status: 400, body: { error: { message: "Use 'max_completion_tokens'." } } };
  assert.equal(await complete([refusal, GOOD], settings), 'RSI is 62.');
  await complete([GOOD], settings);
  assert.deepEqual(
    model.requests.map(({ body }) => [body.max_tokens, body.max_completion_tokens]),
    [[undefined, 300]],
  );
});

test('characters that arrive one byte at a time come out whole', async () => {
  const bytes = Buffer.from(frame({ content: '₿2 ≈ €130,000 – now' }, 'stop'));
  const frames = [...bytes].map((byte) => Buffer.of(byte));
  assert.equal(await complete([{ frames, gapMs: 1 }]), '₿2 ≈ €130,000 – now');
});

test('reasoning tags are hidden however they are split, and a plain < is kept', async () => {
  const frames = SERVERS.vLLM.answer([...'<think>Is 1 < 2?</think>RSI < 30, <thin ice.']);
  assert.equal(await complete([{ frames }]), 'RSI < 30, <thin ice.');
});

test('a last frame with no blank line and no [DONE] still ends the answer', async () => {
  assert.equal(
    await complete([{ frames: [FIRST_WORDS, frame({ content: '6' }, 'length').trim()] }]),
    'RSI is 6',
  );
});

for (const ending of ['content_filter: PROHIBITED_CONTENT', 'tool_calls', 'abort', 'repetition']) {
  test(`the finish reason ${ending} is a failure`, () =>
    assert.rejects(
      complete([{ frames: [FIRST_WORDS, frame({}, ending), DONE] }]),
      /finish reason/,
    ));
}

test('a plain JSON reply, a broken frame and a cut socket are failures', async () => {
  await assert.rejects(
    complete([{ body: { choices: [{ message: { content: 'Hi' } }] } }]),
    /The model failed/,
  );
  await assert.rejects(complete([{ frames: ['data: {"choices":\n\n'] }]), /The model failed/);
  await assert.rejects(complete([{ frames: [FIRST_WORDS], then: 'cut' }]), /The model failed/);
});

test('silence and the deadline each end the stream and close the connection', async () => {
  const hung = { frames: [FIRST_WORDS], then: 'hang' };
  await assert.rejects(complete([hung], { MODEL_IDLE_SECONDS: 0.2 }), /silent/);
  await Promise.all(model.requests.map(({ closed }) => closed));
  await assert.rejects(complete([hung], { MODEL_DEADLINE_SECONDS: 0.2 }), /deadline/);
});

test('a 429 or a 5xx is tried once more', async () => {
  const limited = {
    status: 429,
    headers: { 'retry-after-ms': '1', 'retry-after': '900' },
    body: {},
  };
  const loading = {
    status: 503,
    headers: { 'retry-after': new Date(0).toUTCString() },
    body: [{ error: {} }],
  };
  assert.equal(await complete([limited, GOOD]), 'RSI is 62.');
  await assert.rejects(complete([loading, loading, GOOD]), /HTTP 503/);
  assert.equal(model.requests.length, 2);
});

test('no credit, a bad key and a long wait are not retried, and their text is not passed on', async () => {
  for (const refusal of [
    { status: 429, body: { error: { code: 'insufficient_quota' } } },
    { status: 429, headers: { 'retry-after': '120' }, body: {} },
    { status: 402, body: {} },
    { status: 401, body: { error: { message: 'Bad key sk-123' } } },
  ]) {
    await assert.rejects(complete([refusal, GOOD]), {
      message: `The model failed: HTTP ${refusal.status}`,
    });
  }
});
