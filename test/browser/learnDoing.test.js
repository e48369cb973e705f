import assert from 'node:assert/strict';
import { test } from 'node:test';

import { FAILED_REQUESTS, openApp } from '../support/browser.js';
import {
  answerDrawn,
  button,
  choose,
  goBack,
  lessonsIn,
  press,
  see,
  seePercent,
} from '../support/learnPage.js';

test('a newcomer takes a path, tries a sandbox, is placed, tests out of a course and mends what is weak', async (t) => {
  const page = await openApp(t, { allowErrors: [FAILED_REQUESTS] });
  await press(page, 'I’m curious');
  await press(page, 'Mine a block');
  await page.getByRole('radio', { name: '1 zero' }).click();
  await press(page, /^Mine$/);
  await see(page, /^Block found in/);
  await page.getByRole('img', { name: /^A hash that starts 0/ }).waitFor();
  await goBack(page);
  await button(page, 'Mine a block Done').waitFor();

  // A detour from a quiz to its lesson and back leaves one quiz to close.
  const [question] = lessonsIn('bitcoin-basics')[0].quiz;
  await press(page, 'Continue');
  await press(page, 'Mark complete');
  await choose(page, question, false);
  await press(page, 'Ask why');
  await see(page.getByRole('dialog'), question.whys.at(question.answer - 1));
  await page.getByRole('link', { name: 'Lesson: Money without a bank' }).click();
  await press(page, 'Resume the quiz');
  await press(page, 'Close');

  await press(page, 'Know some of it already?');
  await press(page, 'Start the check');
  await answerDrawn(page, 10, 8);
  await page.getByRole('heading', { name: 'Intermediate' }).waitFor();
  // The new level's glossary cannot be fetched, so a term opens at the saved one.
  await page.route(/glossary/, (route) => route.abort());
  await press(page, 'Start here');
  await page.locator('[role=link][style*=dotted]:visible').first().click();
  await see(page.getByRole('dialog'), /^Beginner$/);
  await press(page.getByRole('dialog'), 'Close');
  await goBack(page);
  await button(page, 'Change your path').waitFor();
  await goBack(page);

  await page.getByRole('tab', { name: 'Learn' }).click();
  await see(page, 'Today’s goal is met');
  await press(page, /^Staying safe/);
  await press(page, 'Course test');
  await press(page, 'Start the test');
  await answerDrawn(page, 1);
  await press(page, 'Close');
  await press(page, 'Leave');
  await press(page, 'Course test');
  await press(page, 'Start the test');
  const missed = (await answerDrawn(page, 10, 8)).slice(8);
  await see(page, 'Test passed');
  await press(page, 'Close');
  await seePercent(page, 'Course progress', 100);
  assert.equal(await button(page, 'Tested out today').count(), 6);

  await goBack(page);
  await press(page, 'Mastery');
  await press(page, 'Practise what’s weak');
  assert.deepEqual(new Set(await answerDrawn(page, 2)), new Set(missed));
});
