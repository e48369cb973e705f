import { availableParallelism } from 'node:os';

import { launchChromium } from '../../test/support/chromium.js';
import { shareBackend } from '../../test/support/testBackend.js';
import { ensureWebBuild } from '../../test/support/webBuild.js';
import { chooseFrom } from '../setup/chooseFrom.js';
import { runCommand, runTool } from '../setup/runTool.js';
import { printError } from '../setup/setupError.js';
import { isShuttingDown, shutDown } from '../setup/shutdown.js';
import { runJestTests } from '../testing/jestTests.js';
import { runNodeTests } from '../testing/nodeTests.js';

/** A check that passes or fails as a whole counts as one test. */
const asOneTest = (check) => async (name) => [
  { name, outcome: (await check()) ? 'passed' : 'failed' },
];

const STAGES = {
  lint: asOneTest(() => runTool('eslint', '.', '--max-warnings', '0')),
  format: asOneTest(() => runTool('prettier', '--check', '.')),
  content: asOneTest(() => runCommand('contentCheck')),
  unit: () => runNodeTests('unit', { concurrency: availableParallelism() }),
  components: () => shareBackend().then(runJestTests),
  async server() {
    await shareBackend();
    return runNodeTests('server');
  },
  async browser() {
    // If a browser has to be installed, that happens here, where its progress shows.
    await (await launchChromium()).close();
    await Promise.all([shareBackend(), ensureWebBuild()]);
    return runNodeTests('browser');
  },
  launcher: () => runNodeTests('launcher'),
};

const STATIC_CHECKS = ['lint', 'format', 'content'];

async function runStage(name) {
  console.log(`\n# ${name}`);
  const start = Date.now();
  const results = await STAGES[name](name).catch((error) => {
    printError(error);
    return [{ name, outcome: 'failed' }];
  });
  console.log(`# ${name} took ${Math.round((Date.now() - start) / 1000)} s`);
  return results;
}

export async function run(args) {
  const stages = chooseFrom(Object.keys(STAGES), args, 'stage');
  // The first checks leave a core free for the web build. If it fails, the browser stage says why.
  const building = stages.includes('browser') && ensureWebBuild().catch(() => {});

  const results = [];
  for (const name of stages) {
    if (!STATIC_CHECKS.includes(name)) await building;
    if (isShuttingDown()) return 1;
    results.push(...(await runStage(name)));
  }
  await shutDown();

  const [passed, failed, skipped] = ['passed', 'failed', 'skipped'].map((outcome) =>
    results.filter((result) => result.outcome === outcome),
  );
  console.log();
  for (const { name } of failed) console.log(`Failed: ${name}`);
  const skips = skipped.length > 0 ? `, ${skipped.length} skipped` : '';
  console.log(`${passed.length} passed, ${failed.length} failed${skips}`);
  return failed.length > 0 ? 1 : 0;
}
