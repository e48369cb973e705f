import { exportApp } from '../expo/exportApp.js';
import { findLeaks } from '../release/findLeaks.js';
import { runServerAlone, serverLeaks } from '../release/serverChecks.js';
import { FUNCTIONS_DIR, workPath } from '../setup/paths.js';
import { SetupError } from '../setup/setupError.js';
import { ensureTrained } from './train.js';

const PLATFORMS = ['android', 'ios', 'web'];

function requireNone(what, leaks) {
  if (leaks.length > 0)
    throw new SetupError([`${what} is not fit to release:`, ...leaks].join('\n'));
}

export async function run() {
  await ensureTrained();
  requireNone('The server', serverLeaks(FUNCTIONS_DIR));
  await runServerAlone(FUNCTIONS_DIR);
  console.log('The server installs and runs from its own folder alone.');

  // One at a time, since each export already takes every core.
  for (const platform of PLATFORMS) {
    console.log(`Exporting the release for ${platform}…`);
    const outputDir = workPath('builds', platform);
    // Left as JavaScript: it can then be searched, and Hermes has no compiler for Linux on Arm.
    await exportApp({ build: 'release', platform, outputDir, flags: ['--no-bytecode'] });
    requireNone(`The ${platform} export`, findLeaks(outputDir));
  }
  console.log(`The release builds for ${PLATFORMS.join(', ')}.`);
  console.log('Neither they nor the server hold a fake, a test login or an emulator address.');
}
