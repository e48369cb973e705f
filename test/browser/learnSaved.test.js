import assert from 'node:assert/strict';
import { test } from 'node:test';

import { useBackend } from '../support/backend.js';
import { FAILED_REQUESTS, openApp } from '../support/browser.js';
import {
  answerAll,
  choose,
  goBack,
  havingTaken,
  lessonsIn,
  press,
  see,
  seePercent,
} from '../support/learnPage.js';
import { restart, savedSlice, sliceKey } from '../support/savedState.js';

const backend = await useBackend();
const wallet = lessonsIn('first-wallet');
const backup = wallet.find(({ id }) => id === 'back-up-your-recovery-phrase');
const PROGRESS_KEY = sliceKey('progress');

const hasSavedReply = (page, path) =>
  page.waitForFunction((part) => Object.keys(localStorage).some((key) => key.includes(part)), path);

test('after a restart, one tap returns to the same line, and later to the same question', async (t) => {
  const page = await openApp(t, { path: `/courses/first-wallet/${backup.id}` });
  const heading = page.getByRole('heading', { level: 2 }).nth(3);
  const topOf = (element) => element.getBoundingClientRect().top;
  await heading.evaluate((element) => element.scrollIntoView());
  const top = await heading.evaluate(topOf);
  await page.waitForFunction((key) => /"position":0\.\d/.test(localStorage[key]), PROGRESS_KEY);

  await restart(page, '/learn');
  await press(page, 'Resume lesson');
  await see(page, 'Recap');
  await page.waitForFunction(
    ([element, expected]) => Math.abs(element.getBoundingClientRect().top - expected) < 5,
    [await heading.elementHandle(), top],
  );

  await press(page, 'Mark complete');
  await answerAll(page, backup.quiz.slice(0, 2), 1);
  await see(page, '3 of 5');
  const options = await page.getByRole('radio').allInnerTexts();

  await restart(page, '/learn');
  await press(page, 'Resume quiz');
  await see(page, backup.quiz[2].question);
  assert.deepEqual(await page.getByRole('radio').allInnerTexts(), options);
  await answerAll(page, backup.quiz.slice(2));
  await see(page, '4 of 5 right');
});

test('an opened course works with no server: live figures, pictures, the quiz and Ask why', async (t) => {
  const page = await openApp(t, {
    path: '/courses/first-wallet/send-and-choose-a-fee',
    allowErrors: [FAILED_REQUESTS],
  });
  await see(page, 'The median rate is');
  await hasSavedReply(page, 'glossary');
  await page.route(`${backend.apiUrl}/**`, (route) => route.abort());
  await page.reload();

  await see(page, 'Saved · as of');
  await page.getByRole('textbox', { name: 'Fee rate' }).fill('lots');
  await see(page, 'Enter a number from 0 to 5,000.');
  await page.getByRole('textbox', { name: 'Fee rate' }).fill('4');
  await press(page, 'Raise: Fee rate in sat/vB');
  await see(page, /^700 sats$/);

  await goBack(page);
  await press(page, backup.title);
  await page.getByRole('img', { name: 'A backup card' }).evaluate((image) => image.decode());
  await press(page, 'Mark complete');
  await choose(page, backup.quiz[0], false);
  await press(page, 'Ask why');
  await see(page.getByRole('dialog'), /^You picked: /);
  await page.getByRole('link', { name: 'Term: Recovery phrase' }).click();
  await press(page.getByRole('dialog', { name: 'Recovery phrase' }), 'Close');
  await see(page, 'Not quite');
});

test('opening a course saves the exchange rate, and the figures of live blocks that were never seen', async (t) => {
  const page = await openApp(t, {
    path: '/courses/reading-charts',
    state: { settings: { currency: 'EUR' } },
    allowErrors: [FAILED_REQUESTS],
  });
  await hasSavedReply(page, 'candles');
  await hasSavedReply(page, 'rates');
  await page.route(`${backend.apiUrl}/**`, (route) => route.abort());

  const { id } = lessonsIn('reading-charts').find(({ figures }) =>
    figures.some(({ live }) => live?.kind === 'rsi'),
  );
  await page.goto(`/courses/reading-charts/${id}`);
  const block = page.getByRole('figure', { name: 'RSI 14', exact: true });
  await see(block, 'On daily candles');
  await see(block, 'Saved · as of');
});

test('while the server hangs, search reads the lessons that it has and opens at the passage', async (t) => {
  const page = await openApp(t, {
    path: '/search',
    beforeLoad: (blank) => blank.route(/\/api\/courses\/(?!first-wallet)/, () => {}),
  });
  await page.getByPlaceholder('Lessons and terms').fill('flood');
  await press(page, 'stand up better to fire and flood');
  const passage = page.getByRole('listitem').filter({ hasText: 'fire and flood' });
  await page.waitForFunction(
    (element) => Math.abs(element.getBoundingClientRect().top - innerHeight / 2) < innerHeight / 2,
    await passage.elementHandle(),
  );
});

test('a failed storage read shows a retry and loses no passed lesson', async (t) => {
  const state = havingTaken(wallet.slice(0, 3));
  const failOnce = (failingKey) => {
    const { getItem } = Storage.prototype;
    Storage.prototype.getItem = function (key) {
      if (key !== failingKey) return getItem.call(this, key);
      Storage.prototype.getItem = getItem;
      throw new Error('The disk is busy');
    };
  };
  const page = await openApp(t, {
    path: '/learn',
    state,
    beforeLoad: (blank) => blank.addInitScript(failOnce, PROGRESS_KEY),
  });

  await see(page, 'Couldn’t open your saved data');
  assert.deepEqual((await savedSlice(page, 'progress')).lessons, state.progress.lessons);
  await press(page, 'Retry');
  await seePercent(page, 'Your first wallet', 50);
});
