import assert from 'node:assert/strict';

import { openPage } from './appPage.js';
import { useBackend } from './backend.js';

/** What Chromium itself logs for a request that fails or is refused. */
export const FAILED_REQUESTS = /^Failed to load resource/;

/**
 * Opens the app for the length of test `t`, which then fails on a request beyond loopback or on a
 * console error that no pattern in `allowErrors` matches. Motion is reduced unless the test asks for
 * it, as a browser with no graphics card spends a third of its time on animations.
 */
export async function openApp(t, { backend, allowErrors = [], ...options } = {}) {
  const problems = [];
  const onProblem = (problem) => problems.push(problem);
  const page = await openPage(backend ?? (await useBackend()), {
    reducedMotion: 'reduce',
    ...options,
    onProblem,
  });

  t.after(async () => {
    const unexpected = problems.filter(
      (text) => !allowErrors.some((pattern) => pattern.test(text)),
    );
    await page.context().close();
    assert.deepEqual(unexpected, []);
  });
  return page;
}
