import assert from 'node:assert/strict';
import { test } from 'node:test';

import { useBackend } from '../support/backend.js';
import { openApp } from '../support/browser.js';
import { accessFaults, enlargeText, keyboardFaults, overflows } from '../support/pageChecks.js';
import {
  followLink,
  leaveToTabs,
  listScreens,
  LIVED_IN,
  screenLoaded,
  WITH_SMALL_WIDGETS,
  WITHOUT_WIDGETS,
} from '../support/screens.js';
import { warmUp } from '../support/testBackend.js';

const backend = await useBackend();
await warmUp(backend);
const screens = await listScreens(backend);

async function faultsOn(page, [first, second]) {
  const faults = [];
  const note = (where, found) => faults.push(...found.map((fault) => `${where}: ${fault}`));

  note(`In ${first}`, await accessFaults(page));
  await page.emulateMedia({ colorScheme: second });
  note(
    `In ${second}`,
    await accessFaults(page, { runOnly: ['color-contrast', 'link-in-text-block'] }),
  );
  note('By keyboard', await keyboardFaults(page));

  await page.setViewportSize({ width: 320, height: 844 });
  note('Overflows at 320', await overflows(page));
  await enlargeText(page, 1.5);
  note('Overflows at 320 with 150% text', await overflows(page));
  return faults;
}

async function walk(t, stops, device) {
  const page = await openApp(t, { path: stops[0].path, ...device });
  const usualSize = page.viewportSize();

  for (const [index, screen] of stops.entries()) {
    // A change of theme redraws everything, so each screen starts in the one that the last ended in.
    const themes = index % 2 === 0 ? ['light', 'dark'] : ['dark', 'light'];
    await t.test(`${screen.file} is accessible, fits a small phone and leads back`, async () => {
      await page.emulateMedia({ colorScheme: themes[0] });
      await page.setViewportSize(usualSize);
      if (screen !== stops[0]) await followLink(page, screen.path);
      await screenLoaded(page, screen);
      assert.deepEqual(await faultsOn(page, themes), []);
      if (!screen.freshInstall) await leaveToTabs(page);
    });
  }
}

const beforeOnboarding = screens.filter(({ freshInstall }) => freshInstall);
const dashboard = screens.filter(({ path }) => path === '/');
const others = screens.filter(({ freshInstall, path }) => !freshInstall && path !== '/');

test('on a fresh install', (t) => walk(t, beforeOnboarding, { state: { settings: null } }));

test('with every widget', (t) => walk(t, dashboard, { state: LIVED_IN, premium: true }));

test('with every small widget', (t) =>
  walk(t, dashboard, { state: WITH_SMALL_WIDGETS, premium: true }));

test('for a subscriber', (t) => walk(t, others, { state: WITHOUT_WIDGETS, premium: true }));
