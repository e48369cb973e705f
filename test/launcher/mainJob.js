import assert from 'node:assert/strict';

import { assistantOn } from '../support/assistantPage.js';
import { dashboardOn } from '../support/dashboardPage.js';
import { answerAll, goBack, lessonsIn, press, seePercent } from '../support/learnPage.js';
import { restart } from '../support/savedState.js';

const QUESTION = 'What is RSI, and is it high?';

/** A new user's first sitting, on a `page` that shows a fresh install. `setPrice` moves the market. */
export async function doMainJob(page, setPrice) {
  const dashboard = dashboardOn(page);
  const chat = assistantOn(page);
  const openTab = (name) => page.getByRole('tab', { name }).click();
  const answerAt = (level) => chat.answers.filter({ hasText: `${level} · built-in engine` });
  const openings = () =>
    Promise.all(
      ['Beginner', 'Advanced'].map(
        async (level) => (await answerAt(level).innerText()).match(/^.*RSI.*\d.*/m)[0],
      ),
    );

  await setPrice(70_000);
  await press(page, 'Get started');
  await press(page, 'Add your first widget');
  await dashboard.pick('price');
  await dashboard.shows('price', '$70,000');
  await page.getByLabel(/^Bitcoin over/).waitFor();
  await setPrice(71_119);
  await dashboard.shows('price', '$71,119');

  await openTab('Assistant');
  await chat.ask(QUESTION);
  await chat.seesLeft(9);
  await press(page, 'Your level: Beginner');
  await page.getByRole('radio', { name: 'Advanced' }).click();
  await chat.ask(QUESTION);
  await chat.seesLeft(8);
  const [simple, deep] = await openings();
  assert.notEqual(simple, deep);

  await openTab('Learn');
  await press(page, 'Bitcoin basics');
  await press(page, 'Start lesson 1');
  await press(page, 'Mark complete');
  await answerAll(page, lessonsIn('bitcoin-basics')[0].quiz);
  await press(page, 'Close');
  await goBack(page);
  await seePercent(page, 'Bitcoin basics', 17);

  await restart(page);
  await seePercent(page, 'Bitcoin basics', 17);
  await openTab('Assistant');
  await chat.button('Your level: Advanced').waitFor();
  assert.deepEqual(await openings(), [simple, deep]);
  await openTab('Dashboard');
  await dashboard.shows('price', '$71,119');
}
