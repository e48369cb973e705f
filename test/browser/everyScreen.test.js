import assert from 'node:assert/strict';
import { test } from 'node:test';

import { useBackend } from '../support/backend.js';
import { openApp } from '../support/browser.js';
import { accessFaults, enlargeText, keyboardFaults, overflows } from '../support/pageChecks.js';
import { leaveToTabs, listScreens, LIVED_IN, screenLoaded } from '../support/screens.js';

const screens = await listScreens(await useBackend());

for (const screen of screens) {
  test(`${screen.file} is accessible, fits a small phone and leads back`, async (t) => {
    const page = await openApp(t, {
      path: screen.path,
      reducedMotion: 'reduce',
      ...(screen.freshInstall ? { state: { settings: null } } : { state: LIVED_IN, premium: true }),
    });
    const faults = [];
    const note = (where, found) => faults.push(...found.map((fault) => `${where}: ${fault}`));
    await screenLoaded(page, screen);

    note('In light', await accessFaults(page));
    await page.emulateMedia({ colorScheme: 'dark' });
    note(
      'In dark',
      await accessFaults(page, { runOnly: ['color-contrast', 'link-in-text-block'] }),
    );
    note('By keyboard', await keyboardFaults(page));

    await page.setViewportSize({ width: 320, height: 844 });
    note('Overflows at 320', await overflows(page));
    await enlargeText(page, 1.5);
    note('Overflows at 320 with 150% text', await overflows(page));
    assert.deepEqual(faults, []);

    if (!screen.freshInstall) await leaveToTabs(page);
  });
}
