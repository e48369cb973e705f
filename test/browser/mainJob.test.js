import { test } from 'node:test';

import { useBackend } from '../support/backend.js';
import { openApp } from '../support/browser.js';
import { doMainJob } from '../support/mainJob.js';

const { controls } = await useBackend();

test('a new user gets a live price, answers at two levels and a passed lesson, and keeps them', async (t) => {
  await doMainJob(await openApp(t, { state: { settings: null } }), controls.setPrice);
});
