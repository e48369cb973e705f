import { statSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import pLimit from 'p-limit';

import { ensureTrained } from '../../dev/commands/train.js';
import { chooseFrom } from '../../dev/setup/chooseFrom.js';
import { ROOT_DIR } from '../../dev/setup/paths.js';
import { printError } from '../../dev/setup/setupError.js';
import { isShuttingDown, shutDown } from '../../dev/setup/shutdown.js';
import { launchChromium } from '../support/chromium.js';
import { emulatorsOf, startTestBackend } from '../support/testBackend.js';
import { ensureWebBuild } from '../support/webBuild.js';
import { runCheck, runJest, runTestFile, testFilesIn } from './runTests.js';

// One more than the cores, since tests spend much of their time waiting. With more than three, a
// backend that is starting can miss the server's own time limits.
const workers = pLimit(Math.min(availableParallelism() + 1, 3));
const onWorker = (job) => workers(() => (isShuttingDown() ? [] : job()));

const idleBackends = [];
const spareEmulators = [];
let firstBackend;

/** Starts a backend with its own project id and simulator. The first one runs Firestore for all. */
async function startBackend(options) {
  if (!firstBackend) return (firstBackend = startTestBackend(options));
  const { firestore } = (await firstBackend).ports;
  const running = spareEmulators.pop() ?? { ports: { firestore } };
  return startTestBackend({ ...options, running });
}

const lend = ({ location }) => ({ SATLIGHT_TEST_BACKEND: JSON.stringify(location) });

/** Runs `job(env)` with a backend that nothing else is using. */
async function withBackend(job) {
  const backend = idleBackends.pop() ?? (await startBackend());
  return job(lend(backend)).finally(() => idleBackends.push(backend));
}

const runEach = async (files, job) =>
  (await Promise.all(files.map((file) => onWorker(() => job(file))))).flat();

async function runInTurn(files, env) {
  const results = [];
  for (const file of files) if (!isShuttingDown()) results.push(...(await runTestFile(file, env)));
  return results;
}

const check =
  (...command) =>
  (name) =>
    onWorker(() => runCheck(name, command));

// These walk through every screen or lesson. The length of any other file tells how long it runs.
const WALKS = /everyScreen|lessons/;
const lengthOf = (file) =>
  WALKS.test(file) ? Number.MAX_SAFE_INTEGER : statSync(path.join(ROOT_DIR, file)).size;

let webBuild;

// All stages share the workers. Those that cannot be split come first, so that none is left to last.
const STAGES = {
  async browser() {
    webBuild = onWorker(ensureWebBuild);
    // If a browser has to be installed, that happens here, where its progress shows.
    await Promise.all([webBuild, launchChromium().then((browser) => browser.close())]);
    const longestFirst = testFilesIn('browser').sort((a, b) => lengthOf(b) - lengthOf(a));
    return runEach(longestFirst, (file) => withBackend((env) => runTestFile(file, env)));
  },
  components: () => onWorker(() => withBackend(runJest)),
  // The Functions emulator spreads requests over several processes, which races in the API need.
  server: () =>
    onWorker(async () => {
      const backend = await startBackend({ functionsEmulator: true });
      const results = await runInTurn(testFilesIn('server'), lend(backend));
      // The tests that follow are served sooner by one process than by that emulator's four.
      spareEmulators.push(emulatorsOf(backend));
      return results;
    }),
  launcher: () =>
    onWorker(async () => {
      // Two Metros at once would write NativeWind's one style file.
      await webBuild?.catch(() => {});
      return runInTurn(testFilesIn('launcher'));
    }),
  lint: check('eslint', '.', '--max-warnings', '0'),
  format: check('prettier', '--check', '--cache', '.'),
  content: check(process.execPath, 'dev/run.js', 'contentCheck'),
  unit: () => runEach(testFilesIn('unit'), runTestFile),
};

const runStage = (name) =>
  STAGES[name](name).catch((error) => {
    printError(error);
    return [{ name, outcome: 'failed' }];
  });

export async function run(args) {
  const stages = chooseFrom(Object.keys(STAGES), args, 'stage');
  // Compilers and linters make so much garbage that Node's small nursery costs a tenth of their time.
  process.env.NODE_OPTIONS = `--max-semi-space-size=64 ${process.env.NODE_OPTIONS ?? ''}`;
  // Done here once, or every part would do it at the same time.
  await ensureTrained();
  console.log(`Running ${stages.join(', ')}. Each part prints its results when it ends.`);
  const results = (await Promise.all(stages.map(runStage))).flat();
  if (isShuttingDown()) return 1;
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
