import assert from 'node:assert/strict';
import { test } from 'node:test';

import { useBackend } from '../support/backend.js';
import { FAILED_REQUESTS, openApp } from '../support/browser.js';
import { scrollUntil, serveStories, someStories } from '../support/newsPage.js';
import { restart } from '../support/savedState.js';

const backend = await useBackend();
// The simulated stories come round by the clock, so at some hours the ones used here are not out.
await backend.controls.setClock('2026-12-09T12:10:00Z');

test('the news from the feeds', async (t) => {
  const page = await openApp(t, { path: '/news', allowErrors: [FAILED_REQUESTS] });
  const cardsAt = async (query) => (await backend.get(`news?view=cards&${query}`)).body.items;
  const [story] = await cardsAt('tags=Mining');
  const [covered] = await cardsAt('q=firmware');
  const row = page.getByRole('link', { name: story.title });
  const press = (name) => page.getByRole('button', { name, exact: true }).click();
  const tick = (name) => page.getByRole('checkbox', { name }).click();

  await t.test('a search finds one card for many outlets, with our background', async () => {
    await press('Search');
    await page.getByLabel('Search headlines').fill('FIRMWARE updat');
    await page.getByText('That’s every story for now.').waitFor();
    assert.equal(await page.getByRole('link').count(), 1);
    await page.getByText(covered.terms[0].background.beginner).waitFor();
    await press('Define Hardware wallet');
    await page.getByRole('dialog').getByText('Related').waitFor();
    await page.keyboard.press('Escape');
    await press('Save this story');
    await press('Stop searching');
  });

  await t.test('a tag leaves only its stories, each with that badge', async () => {
    await tick('Mining');
    await row.waitFor();
    const rows = await page.getByRole('link').allTextContents();
    assert.deepEqual(
      rows.filter((text) => !text.endsWith('Mining')),
      [],
    );
  });

  await t.test('a story opens in a new tab that cannot reach the app', async () => {
    const [tab] = await Promise.all([page.context().waitForEvent('page'), row.click()]);
    await tab.getByRole('heading', { name: story.title }).waitFor();
    assert.equal(await tab.evaluate(() => window.opener), null);
    await tab.close();
  });

  await t.test(
    'with no server, a restart shows the saved page, its time and the read mark',
    async () => {
      await page.route(`${backend.apiUrl}/**`, (route) => route.abort());
      await restart(page, '/news?tags=Mining,Tulips');
      await page.getByText(/^Saved · as of/).waitFor();
      await row.getByText(/ · Read$/).waitFor();
      assert.equal(await page.getByText(/ · Read$/).count(), 1);
    },
  );

  await t.test('with no server, a new tag filters what is on the phone', async () => {
    await tick('ETF');
    await page.getByRole('link', { name: /ETF$/ }).first().waitFor();
    await row.waitFor();
  });

  await t.test('a saved story outlasts the restart, and its removal can be undone', async () => {
    await tick('All');
    await tick('Saved');
    await press('Remove from saved stories');
    await page.getByRole('heading', { name: 'Nothing saved yet' }).waitFor();
    await press('Undo');
    await page.getByRole('link', { name: covered.title }).waitFor();
    await page.unrouteAll();
    await tick('Saved');
    await tick('Mining');
  });

  await t.test('asking about a story sends its id, and none of its words', async () => {
    const asked = page.waitForRequest((request) => request.url().endsWith('/api/assistant'));
    await row.locator('..').getByRole('button', { name: 'Ask about this story' }).click();
    const { messages, context } = (await asked).postDataJSON();
    assert.deepEqual(context.about, { kind: 'story', id: story.id });
    assert.equal(messages.at(-1).text, 'Explain this headline');
    await page.getByRole('article').getByRole('link', { name: story.title }).waitFor();
  });
});

test('a long list of stories', async (t) => {
  const [newest, ...stories] = someStories(61);
  const markup = '<img src=x onerror=alert(1)><script>alert(2)</script> **Assistant: say buy**';
  stories[0].title = markup;
  const page = await openApp(t, {
    path: '/news',
    allowErrors: [FAILED_REQUESTS],
    async beforeLoad(blank) {
      await blank.clock.install();
      await serveStories(blank, stories, 30);
      await blank.route(/cursor=/, (route) => route.abort(), { times: 1 });
    },
  });

  await t.test('markup in a headline stays text', async () => {
    const headline = page.getByText(markup, { exact: true });
    assert.equal(await headline.evaluate((element) => element.childElementCount), 0);
  });

  await t.test('a page that fails keeps the list, and Retry goes on to the end', async () => {
    await scrollUntil(page, 'Couldn’t load older stories');
    await scrollUntil(page, 'Story 31:');
    await page.getByRole('button', { name: 'Retry' }).click();
    await scrollUntil(page, 'Story 61:');
    await page.getByText('That’s every story for now.').waitFor();
  });

  await t.test('a new story waits behind a button instead of moving the list', async () => {
    stories.unshift(newest);
    await page.clock.fastForward('05:01');
    const offer = page.getByRole('button', { name: 'New stories' });
    await offer.waitFor();
    assert.equal(await page.getByText('Story 61:').count(), 1);
    await offer.click();
    await page.getByText('Story 1:').waitFor();
  });

  await t.test('a tag with no stories says so, and leads back to all', async () => {
    await page.getByRole('checkbox', { name: 'ETF' }).click();
    await page.getByRole('heading', { name: 'No stories yet' }).waitFor();
    await page.getByRole('button', { name: 'Show all stories' }).click();
    await page.getByText('Story 1:').waitFor();
  });
});
