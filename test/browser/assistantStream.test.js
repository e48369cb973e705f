import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assistantOn, savedThread } from '../support/assistantPage.js';
import { useBackend } from '../support/backend.js';
import { FAILED_REQUESTS, openApp } from '../support/browser.js';
import { countStreamWork, workPerChunk } from '../support/streamWork.js';
import { savedSlice } from '../support/savedState.js';
import { jsonLine, scriptAssistant } from '../support/scriptedAssistant.js';

await useBackend();

test('an answer on its way', async (t) => {
  const page = await openApp(t, {
    path: '/assistant',
    state: { chat: savedThread(9) },
    allowErrors: [FAILED_REQUESTS],
    beforeLoad: (page) => Promise.all([page.clock.install(), countStreamWork(page)]),
  });
  const chat = assistantOn(page);
  const server = await scriptAssistant(page);
  const newest = chat.answers.last();

  async function begin(question, text) {
    await chat.ask(question);
    const reply = await server.next();
    await reply.start();
    await chat.hasSaved('streaming');
    if (text) await Promise.all([reply.text(text), newest.getByText(text).waitFor()]);
    return reply;
  }

  await t.test('redraws only its own bubble, and saves nothing until it ends', async () => {
    const { chunks } = await workPerChunk(page, server, 8);
    // Other work, such as a reply from the server, may land during any one chunk.
    assert.ok(chunks.some((chunk) => chunk.inRegion > 0 && chunk.components === chunk.inRegion));
    assert.deepEqual(
      chunks.filter(({ writes }) => writes > 0),
      [],
    );
  });

  await t.test('is shown and saved exactly when it comes one byte at a time', async () => {
    const text = '₿1 costs €64,000 – today';
    const reply = await begin('What does one cost?');
    for (const byte of Buffer.from(jsonLine({ type: 'text', text }))) {
      await reply.write(Uint8Array.of(byte));
      // A trip to the page lets it read each byte by itself.
      await page.evaluate(() => {});
    }
    reply.done({ remaining: 7 });
    await chat.seesLeft(7);
    await newest.getByText(text, { exact: true }).waitFor();
    await chat.hasSaved('done');
    const { messages } = await savedSlice(page, 'chat');
    assert.deepEqual([messages.length, messages[0].role, messages.at(-1).text], [20, 'user', text]);
    assert.equal(reply.request.messages.length, 19);
  });

  await t.test('keeps its question in view when it outgrows the screen', async () => {
    const reply = await begin('Tell me everything', 'The short answer.');
    await reply.text('\n\nAnd a good deal more.'.repeat(40));
    reply.done({ remaining: 6 });
    await chat.seesLeft(6);
    await page.waitForFunction(
      (question) => Math.abs(question.getBoundingClientRect().top - 90) < 30,
      await page.getByText('Tell me everything').elementHandle(),
    );
    await chat.button('Go to the end').click();
    await chat.button('Go to the end').waitFor({ state: 'detached' });
  });

  await t.test('counts and keeps its text when it is stopped', async () => {
    const reply = await begin('What is mining?', 'Mining adds blocks.');
    await chat.button('Stop').click();
    await reply.closed;
    await chat.seesLeft(5);
    assert.match(await newest.innerText(), /^Mining adds blocks\.\s+Stopped · Beginner · AI model/);
  });

  await t.test('comes back as failed after the app is closed, and costs nothing', async () => {
    await begin('What is a node?', 'A node checks');
    await page.reload();
    await chat.retry.waitFor();
    await chat.seesLeft(5);
  });

  await t.test('fails on an error, on no text and on ten silent seconds', async () => {
    const failures = {
      'The model is down.': (reply) =>
        reply.send({ type: 'error', code: 'model_failed', message: 'The model is down.' }),
      'The answer came back empty.': (reply) => reply.done({ remaining: 4 }),
      'Check your connection': async (reply) => {
        for (const word of ['Slow', 'but', 'alive']) {
          await reply.text(`${word} `);
          await newest.getByText(word).waitFor();
          await page.clock.fastForward(5000);
        }
        await page.clock.fastForward(5000);
      },
    };
    for (const [reason, fail] of Object.entries(failures)) {
      await chat.retry.click();
      const reply = await server.next();
      assert.deepEqual(reply.request.lost, [reply.request.messages.at(-1).id]);
      await reply.start();
      await fail(reply);
      await chat.retry.getByText(reason).waitFor();
      await chat.seesLeft(5);
    }
  });

  await t.test('counts from its start once the server gives no more back', async () => {
    await chat.retry.click();
    const reply = await server.next();
    await reply.start({ remaining: 4 });
    await chat.seesLeft(4);
    await reply.send({ type: 'error', code: 'answer_failed', message: 'Again.', remaining: 5 });
    await chat.seesLeft(5);
  });
});
