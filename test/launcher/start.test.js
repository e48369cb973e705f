import { execa } from 'execa';
import assert from 'node:assert/strict';
import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';

import { connectBackend } from '../../dev/emulators/scratchBackend.js';
import { PROJECT_ID } from '../../dev/launcher/launchBackend.js';
import { ROOT_DIR } from '../../dev/setup/paths.js';
import { freePorts } from '../../dev/setup/ports.js';
import { onShutdown, shutDown } from '../../dev/setup/shutdown.js';
import { makeTempDir } from '../../dev/setup/tempDir.js';
import { runControl } from '../../dev/simulator/controls/client.js';
import { accountsOn } from '../support/accounts.js';
import { newDevice } from '../support/appPage.js';
import { see } from '../support/learnPage.js';
import { doMainJob } from './mainJob.js';
import { descendantsOf, stillRunning } from './processes.js';

after(shutDown);

const READY = 'Satlight is ready at';
const skip = process.platform === 'win32' && 'Windows has no SIGTERM';

const savedDir = makeTempDir();
let output;
let npm;

const printed = (label) => output.match(new RegExp(`^${label} (http://\\S+)\n`, 'm'))?.[1];

const read = async (endpoint) => (await fetch(`${printed('API:')}/${endpoint}`)).json();

async function start(...flags) {
  const { closed } = await freePorts(['closed']);
  const run = execa('npm', ['start', '--', '--free-ports', '--saved-in', savedDir, ...flags], {
    cwd: ROOT_DIR,
    env: { FEEDS_URL: `http://127.0.0.1:${closed}` },
    all: true,
    reject: false,
  });
  onShutdown(() => run.kill() && run);
  [npm, output] = [run, ''];
  const ready = new Promise((resolve) =>
    run.all.on('data', (text) => {
      output += text;
      if (printed(READY)) resolve();
    }),
  );
  await Promise.race([ready, run]);
  assert.ok(printed(READY), output);
}

/** The backend of the run, at the addresses that it printed. */
function connect() {
  const labels = {
    functions: 'API:',
    simulator: 'Simulator:',
    auth: 'Auth:',
    firestore: 'Firestore:',
  };
  const ports = Object.entries(labels).map(([name, label]) => [name, new URL(printed(label)).port]);
  return connectBackend({ projectId: PROJECT_ID, ports: Object.fromEntries(ports) });
}

describe('npm start with no feed in reach', { skip }, () => {
  before(() => start());

  test('says so, and serves the simulator, which obeys its controls', async () => {
    assert.match(output, /^No live feed could be reached, so Satlight will run on demo data\.$/m);
    assert.equal((await read('status')).feeds, 'demo');
    await runControl(printed('Simulator:'), 'setPrice', [70_123]);
    assert.equal((await read('quote')).priceUsd, 70_123);
  });

  test('takes a new user through a price, two answers and a lesson, on data labelled as demo', async () => {
    const problems = [];
    const device = await newDevice({
      reducedMotion: 'reduce',
      onProblem: (problem) => problems.push(problem),
    });
    const page = await device.newPage();
    await page.goto(printed(READY));
    await doMainJob(page, (price) => runControl(printed('Simulator:'), 'setPrice', [price]));
    await page.getByRole('tab', { name: 'Markets' }).click();
    await see(page, 'Demo data');
    await device.close();
    assert.deepEqual(problems, []);
  });

  test('keeps a subscriber’s account and leaves no process behind after kill -9', async () => {
    const backend = await connect();
    const { handIn, buy } = accountsOn(backend);
    const user = await backend.newUser();
    await handIn(user, (await buy()).receipt);

    const started = await descendantsOf(npm.pid);
    const launcher = started.find(({ command }) => /^\S*node dev\/run\.js start/.test(command));
    process.kill(launcher.pid, 'SIGKILL');
    await npm;
    await start('--demo');

    assert.deepEqual(await stillRunning(started), []);
    const session = await fetch(
      `${printed('Auth:')}/securetoken.googleapis.com/v1/token?key=test`,
      {
        method: 'POST',
        body: new URLSearchParams({
          grant_type: 'refresh_token',
          refresh_token: user.refreshToken,
        }),
      },
    );
    const { id_token: token } = await session.json();
    assert.equal(await accountsOn(await connect()).isPremium({ token }), true);
  });

  test('saves and leaves no process behind when npm alone is told to stop', async () => {
    const savedAt = () => statSync(path.join(savedDir, 'demo', 'firestore_export')).mtimeMs;
    const lastSaved = savedAt();
    const started = await descendantsOf(npm.pid);
    assert.ok(started.some(({ command }) => /\bjava\b/.test(command)));
    assert.ok(started.some(({ command }) => /expo.* start/.test(command)));

    // npm ends at once, but its output stays open until the launcher has ended too.
    npm.kill('SIGTERM');
    await npm;
    assert.deepEqual(await stillRunning(started), []);
    assert.ok(savedAt() > lastSaved);
  });

  test('keeps demo and live data apart', () => {
    const folders = readdirSync(savedDir).filter((name) => !path.extname(name));
    assert.deepEqual(folders, ['demo', 'live']);
  });
});
