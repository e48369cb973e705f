import assert from 'node:assert/strict';
import { test } from 'node:test';

import { openApp } from '../support/browser.js';

const hasTitle = (page, title) => page.waitForFunction((text) => document.title === text, title);

test('Space works checkboxes, radios and tabs, and the title follows the screen', async (t) => {
  const page = await openApp(t, { path: '/markets' });
  await hasTitle(page, 'Markets · Satlight');

  for (const [role, name] of [
    ['checkbox', 'Log scale'],
    ['radio', '1M, one month'],
  ]) {
    await page.getByRole(role, { name, checked: false }).press('Space');
    await page.getByRole(role, { name, checked: true }).waitFor();
  }

  await page.getByRole('button', { name: 'Compare' }).click();
  await hasTitle(page, 'Compare · Satlight');
  await page.goBack();
  await hasTitle(page, 'Markets · Satlight');
  await page.getByRole('tab', { name: 'Learn' }).press('Space');
  await hasTitle(page, 'Learn · Satlight');
});

test('Enter follows a link, once', async (t) => {
  const page = await openApp(t, { path: '/settings' });
  await page.getByRole('link', { name: 'Privacy' }).press('Enter');
  await hasTitle(page, 'Privacy · Satlight');
  assert.equal(await page.getByText('What stays on this device').count(), 1);
});
