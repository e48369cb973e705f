import assert from 'node:assert/strict';
import { test } from 'node:test';

import { FAILED_REQUESTS, openApp } from '../support/browser.js';
import { followLink, leaveToTabs, screenLoaded, WITHOUT_WIDGETS } from '../support/screens.js';

const JUNK = encodeURIComponent('<b>../?&%💥');
const NOT_FOUND = 'Nothing in this orbit';

// Each has a path, what it shows, and any button of its own to try.
// "constructor" is a key of every object, so a careless look-up finds it.
const LINKS = {
  'a course that does not exist': ['/courses/constructor', 'No such course'],
  'a lesson of a garbled course': [`/courses/${JUNK}/nothing`, 'No such lesson', 'See all courses'],
  'a quiz that does not exist': ['/courses/bitcoin-basics/constructor/quiz', 'No such lesson'],
  'the summary of an unfinished course': ['/finished/first-wallet', 'Start lesson 1'],
  'garbled holdings': [`/holdings/${JUNK}`, NOT_FOUND],
  'an unknown grouping': ['/holdings/compare?kind=constructor&by=1&by=2', 'North America'],
  'a story that is gone': ['/news/constructor', 'That story isn’t here'],
  'unknown news tags': [`/news?tags=${JUNK}&tags=constructor`, / ago$/],
  'an unknown asset': [`/compare?assets=constructor&range=${JUNK}`, /^Pick an asset/],
  'the Paywall with an unknown reason': ['/paywall?reason=constructor', 'Satlight Premium'],
  'a trade that does not exist': ['/transaction?id=nothing', NOT_FOUND],
  'an impossible day of a plan': ['/transaction#2025-13-45', 'Current price'],
};

test('a bad link opens a sound screen, with a way back', async (t) => {
  const page = await openApp(t, { state: WITHOUT_WIDGETS, allowErrors: [FAILED_REQUESTS] });
  await leaveToTabs(page);

  for (const [target, [path, shows, offer]] of Object.entries(LINKS)) {
    await t.test(target, async () => {
      await followLink(page, path);
      await screenLoaded(page, { shows });
      assert.doesNotMatch(await page.locator('body').innerText(), /went wrong|undefined|NaN/);
      if (offer) await page.getByRole('button', { name: offer }).click();
      await leaveToTabs(page);
    });
  }
});
