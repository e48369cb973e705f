import { sort } from 'd3-array';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import pLimit from 'p-limit';

import { chooseFrom } from '../../dev/setup/chooseFrom.js';
import { printError } from '../../dev/setup/setupError.js';
import { isShuttingDown, shutDown } from '../../dev/setup/shutdown.js';
import { launchChromium } from '../support/chromium.js';
import { emulatorsOf, startTestBackend } from '../support/testBackend.js';
import { ensureWebBuild } from '../support/webBuild.js';
import { runCheck, runJest, runTestFiles, testFilesIn } from './runTests.js';

// One more than the cores, since tests spend much of their time waiting. With more than three, a
// backend that is starting can miss the server's own time limits.
const workers = pLimit(Math.min(availableParallelism() + 1, 3));
const onWorker = (job) => workers(() => (isShuttingDown() ? [] : job()));

const devCommand = (name) => [process.execPath, 'dev/run.js', name];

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

let training;

/** Trains the assistant, or every job that needs it would do so at the same time. */
const train = () => (training ??= onWorker(() => runCheck('training', devCommand('train'))));

function onceTrained(job) {
  const trained = train();
  return onWorker(() => trained.then(job));
}

const runEach = async (groups, job) =>
  (await Promise.all(groups.map((files) => onceTrained(() => job(files))))).flat();

async function runInTurn(groups, env) {
  const results = [];
  for (const files of groups) {
    if (!isShuttingDown()) results.push(...(await runTestFiles(files, env)));
  }
  return results;
}

// Each of these takes as long as a group of others, so it runs alone, and early.
const LONG_FILES = /\b(everyScreen|learn|lessons|portfolio|recovery)\.test/;
const BROWSER_GROUPS = 7;

function browserGroups() {
  const groups = testFilesIn('browser', (file, index) =>
    LONG_FILES.test(file) ? file : index % BROWSER_GROUPS,
  );
  return sort(groups, ([first]) => !LONG_FILES.test(first));
}

let webBuild;

async function buildForBrowser() {
  await ensureWebBuild();
  // If a browser has to be installed, that happens here, where its progress shows.
  await (await launchChromium()).close();
}

// The stages share the workers, in this order. Short jobs come last, so that all end together.
const STAGES = {
  lint: (name) => onWorker(() => runCheck(name, ['eslint', '.', '--max-warnings', '0'])),
  components: () => onceTrained(() => withBackend(runJest)),
  // The Functions emulator spreads requests over several processes, which races in the API need.
  server: () =>
    onceTrained(async () => {
      const backend = await startBackend({ functionsEmulator: true });
      const results = await runInTurn(testFilesIn('server'), lend(backend));
      // The tests that follow are served sooner by one process than by that emulator's four.
      spareEmulators.push(emulatorsOf(backend));
      return results;
    }),
  launcher: () =>
    onceTrained(async () => {
      // Two Metros at once would write NativeWind's one style file.
      await webBuild?.catch(() => {});
      return runInTurn(testFilesIn('launcher'));
    }),
  browser: () =>
    runEach(browserGroups(), (files) =>
      webBuild.then(() => withBackend((env) => runTestFiles(files, env))),
    ),
  format: (name) => onWorker(() => runCheck(name, ['prettier', '--check', '--cache', '.'])),
  content: (name) => onceTrained(() => runCheck(name, devCommand('contentCheck'))),
  unit: () => runEach(testFilesIn('unit', path.dirname), runTestFiles),
};

const runStage = (name) =>
  STAGES[name](name).catch((error) => {
    printError(error);
    return [{ name, outcome: 'failed' }];
  });

export async function run(args) {
  const stages = chooseFrom(Object.keys(STAGES), args, 'stage');
  // Compilers and linters make so much garbage that Node's small nursery costs a tenth of their
  // time, and on busy cores V8's helper threads only get in each other's way.
  const tuning = '--max-semi-space-size=64 --v8-pool-size=1';
  process.env.NODE_OPTIONS = `${tuning} ${process.env.NODE_OPTIONS ?? ''}`;
  console.log(`Running ${stages.join(', ')}. Each part prints its results when it ends.`);
  // The build goes first, long before its stage, which then reports it if it failed.
  if (stages.includes('browser')) (webBuild = onWorker(buildForBrowser)).catch(() => {});
  const results = (await Promise.all([...stages.map(runStage), training ?? []])).flat();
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
