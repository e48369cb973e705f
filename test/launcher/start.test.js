import { execa } from 'execa';
import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';

import { ROOT_DIR } from '../../dev/setup/paths.js';
import { freePorts } from '../../dev/setup/ports.js';
import { onShutdown, shutDown } from '../../dev/setup/shutdown.js';
import { makeTempDir } from '../../dev/setup/tempDir.js';
import { runControl } from '../../dev/simulator/controls/client.js';
import { newDevice } from '../support/appPage.js';
import { doMainJob } from '../support/mainJob.js';
import { storageState } from '../support/savedState.js';
import { startTestBackend } from '../support/testBackend.js';
import { descendantsOf, stillRunning } from './processes.js';

after(shutDown);

const READY = 'Satlight is ready at';
const skip = process.platform === 'win32' && 'Windows has no SIGTERM';

describe('npm start with no feed in reach', { skip }, () => {
  const savedDir = makeTempDir();
  let output = '';
  let npm;

  const printed = (label) => output.match(new RegExp(`^${label} (http://\\S+)\n`, 'm'))?.[1];
  const read = async (endpoint) => (await fetch(`${printed('API:')}/${endpoint}`)).json();

  before(async () => {
    const { closed } = await freePorts(['closed']);
    npm = execa('npm', ['start', '--', '--free-ports', '--saved-in', savedDir], {
      cwd: ROOT_DIR,
      env: { FEEDS_URL: `http://127.0.0.1:${closed}` },
      all: true,
      reject: false,
    });
    onShutdown(() => npm.kill() && npm);
    const ready = new Promise((resolve) =>
      npm.all.on('data', (text) => {
        output += text;
        if (printed(READY)) resolve();
      }),
    );
    await Promise.race([ready, npm]);
    assert.ok(printed(READY), output);
  });

  test('says so, and serves the simulator, which obeys its controls', async () => {
    assert.match(output, /^No live feed could be reached, so Satlight will run on demo data\.$/m);
    assert.equal((await read('status')).feeds, 'demo');
    await runControl(printed('Simulator:'), 'setPrice', [70_123]);
    assert.equal((await read('quote')).priceUsd, 70_123);
  });

  test('shows that price in the app, labelled as demo data', async () => {
    const problems = [];
    const device = await newDevice({
      storageState: storageState(printed(READY)),
      onProblem: (problem) => problems.push(problem),
    });
    const page = await device.newPage();
    await page.goto(`${printed(READY)}/markets`);
    await page.getByText('$70,123').first().waitFor();
    await page.getByText('Demo data').first().waitFor();
    await device.close();
    assert.deepEqual(problems, []);
  });

  test('takes a new user through a price, two answers and a lesson', async () => {
    const problems = [];
    const device = await newDevice({ onProblem: (problem) => problems.push(problem) });
    const page = await device.newPage();
    await page.goto(printed(READY));
    await doMainJob(page, (price) => runControl(printed('Simulator:'), 'setPrice', [price]));
    await device.close();
    assert.deepEqual(problems, []);
  });

  test('leaves no process behind when npm alone is told to stop', async () => {
    const started = await descendantsOf(npm.pid);
    assert.ok(started.some(({ command }) => /\bjava\b/.test(command)));
    assert.ok(started.some(({ command }) => /expo.* start/.test(command)));

    // npm ends at once, but its output stays open until the launcher has ended too.
    npm.kill('SIGTERM');
    await npm;
    assert.deepEqual(await stillRunning(started), []);
  });

  test('keeps its data for the next start, with demo and live apart', async () => {
    const folders = readdirSync(savedDir).filter((name) => !path.extname(name));
    assert.deepEqual(folders, ['demo', 'live']);
    const { db } = await startTestBackend({ savedDataDir: path.join(savedDir, 'demo') });
    assert.equal((await db.doc('feeds/quote').get()).get('failures'), 0);
  });
});
