import { DAY_MS } from '@satlight/core/time';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { ask } from '../../dev/eval/ask.js';
import { assistantOn } from '../support/assistantPage.js';
import { useBackend } from '../support/backend.js';
import { FAILED_REQUESTS, openApp } from '../support/browser.js';
import { scriptAssistant } from '../support/scriptedAssistant.js';

const backend = await useBackend();

// A zone where it is about noon, so that no midnight falls inside the test.
const hoursWest = new Date().getUTCHours() - 12;
const timezoneId = `Etc/GMT${hoursWest < 0 ? '' : '+'}${hoursWest}`;

async function openAsFreeUser(t) {
  const user = await backend.newUser();
  const page = await openApp(t, {
    path: '/assistant',
    user,
    timezoneId,
    allowErrors: [FAILED_REQUESTS],
    beforeLoad: (page) => page.clock.install(),
  });
  const chat = assistantOn(page);

  async function askUntil(left, from) {
    for (let next = from - 1; next >= left; next--) {
      await chat.ask('What is a block?');
      await chat.seesLeft(next);
    }
  }
  return { user, page, chat, askUntil };
}

test('a dropped answer costs nothing, and its retry costs one message', async (t) => {
  const { user, page, chat, askUntil } = await openAsFreeUser(t);
  await askUntil(7, 10);
  await chat.button('New thread').click();
  const relay = await scriptAssistant(page);
  await chat.ask('What is a wallet?');
  const reply = await relay.next();
  const real = await fetch(`${backend.apiUrl}/assistant`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${user.token}`, 'Content-Type': 'application/json' },
    body: JSON.stringify(reply.request),
  });
  const [start, firstText] = (await real.text()).split('\n');
  await reply.write(`${start}\n${firstText}\n`);
  await chat.answers
    .getByText(/wallet/i)
    .first()
    .waitFor();
  reply.drop();
  await chat.retry.waitFor();
  await chat.seesLeft(7);

  await relay.handBack();
  await chat.retry.click();
  await chat.seesLeft(6);
  assert.equal(await chat.answers.count(), 1);
  assert.match(await chat.answers.innerText(), /built-in engine\s+Market data as of \d/);
});

test('a free user’s 11th message is blocked and offers the Paywall, and sending works the next day', async (t) => {
  const { page, chat, askUntil } = await openAsFreeUser(t);
  t.after(() => backend.controls.reset());
  await askUntil(0, 10);
  await chat.ask('What is Taproot?');
  await page.waitForURL('**/paywall?reason=messagesPerDay');
  await page.goBack();
  await chat.seesLeft(0);
  assert.equal(await chat.field.inputValue(), 'What is Taproot?');
  assert.doesNotMatch(await chat.answers.last().innerText(), /Taproot|failed/);

  // Scam guidance stays open with no messages left.
  await page.getByRole('button', { name: 'Scam help' }).click();
  await page.getByRole('button', { name: 'I’ve been scammed' }).click();
  await page.getByRole('dialog', { name: 'After a scam' }).getByLabel('Close').click();

  await chat.ask('Wallet support messaged me and wants my recovery phrase');
  await chat.answers.last().getByText(/scam/i).first().waitFor();
  await chat.button('Get more with Premium').waitFor();

  await backend.controls.advanceClock(DAY_MS);
  await page.clock.setSystemTime(Date.now() + DAY_MS);
  await chat.seesLeft(10);
  await askUntil(9, 10);
});

test('a question that met the limit is answered once Premium is bought', async (t) => {
  const { user, chat } = await openAsFreeUser(t);
  for (let sent = 0; sent < 10; sent++)
    await ask(backend, user, 'hello', { context: { timeZone: timezoneId } });
  await chat.ask('What is Taproot?');
  await chat.button(/^Subscribe for/).click();

  await chat.answers
    .getByText(/Taproot/)
    .first()
    .waitFor();
  await chat.hasSaved('done');
  assert.equal(await chat.field.inputValue(), '');
});
