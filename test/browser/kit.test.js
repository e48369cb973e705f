import assert from 'node:assert/strict';
import { test } from 'node:test';

import { openApp } from '../support/browser.js';
import { button, lessonsIn, press } from '../support/learnPage.js';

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

test('a sheet closes in each of its ways, and Enter follows a link once', async (t) => {
  const page = await openApp(t, { path: '/settings', reducedMotion: 'no-preference' });
  const sheet = page.getByRole('dialog');
  const close = sheet.getByRole('button', { name: 'Close' });

  async function dragDown() {
    const { y } = await close.boundingBox();
    await page.mouse.move(100, y + 20);
    await page.mouse.down();
    await page.mouse.move(100, 830, { steps: 6 });
    await page.mouse.up();
  }
  for (const leave of [
    dragDown,
    () => close.click(),
    () => page.mouse.click(100, 20),
    () => page.keyboard.press('Escape'),
  ]) {
    await page.getByRole('button', { name: /^Level/ }).dblclick();
    await close.hover();
    await leave();
    await sheet.waitFor({ state: 'detached' });
  }

  await page.getByRole('link', { name: 'Privacy' }).press('Enter');
  await hasTitle(page, 'Privacy · Satlight');
  assert.equal(await page.getByText('What stays on this device').count(), 1);
});

const untilInView = async (page, locator) =>
  page.waitForFunction(
    (element) => {
      const { x, y, width, height } = element.getBoundingClientRect();
      return element.contains(document.elementFromPoint(x + width / 2, y + height / 2));
    },
    await locator.elementHandle(),
  );

test('on a small phone, a form’s error and a restarted exercise come into view', async (t) => {
  const page = await openApp(t, { path: '/settings', viewport: { width: 320, height: 568 } });
  await press(page, /^Back up to a file/);
  await page.getByRole('switch', { name: /^Lock with a passphrase/ }).click();
  await page.getByLabel('Passphrase', { exact: true }).fill('four long words here');
  await press(page, 'Save backup');
  await untilInView(page, page.getByText('The two don’t match.'));

  const lesson = lessonsIn('reading-charts').find(({ id }) => id === 'reading-a-candle');
  const { prompt, right } = lesson.figures.find(
    ({ exercise }) => exercise?.kind === 'predict',
  ).exercise;
  await page.goto(`/courses/${lesson.courseId}/${lesson.id}`);
  await page.getByRole('radio', { name: right }).click();
  await button(page, 'Try again').evaluate((link) => link.scrollIntoView({ block: 'start' }));
  await press(page, 'Try again');
  await untilInView(page, page.getByText(prompt));
});
