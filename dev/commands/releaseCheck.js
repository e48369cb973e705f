import { exportApp } from '../expo/exportApp.js';
import { workPath } from '../setup/paths.js';

const PLATFORMS = ['android', 'ios', 'web'];

export async function run() {
  // One at a time, since each export already takes every core.
  for (const platform of PLATFORMS) {
    console.log(`Exporting the release for ${platform}…`);
    const outputDir = workPath('builds', platform);
    // Left as JavaScript: it can then be searched, and Hermes has no compiler for Linux on Arm.
    await exportApp({ build: 'release', platform, outputDir, flags: ['--no-bytecode'] });
  }
  console.log(`The release builds for ${PLATFORMS.join(', ')}.`);
}
