import { ROOT_DIR } from '../setup/paths.js';
import { startService } from '../setup/service.js';
import { expoCommand, expoEnvironment } from './cli.js';

/** Bundles the app for one platform into `outputDir`, which Expo empties first. */
export function exportApp({ build, platform, outputDir, env, flags = [] }) {
  return startService({
    name: `The ${platform} export`,
    command: expoCommand('export', '--platform', platform, '--output-dir', outputDir, ...flags),
    cwd: ROOT_DIR,
    env: { ...expoEnvironment(build), EXPO_NO_DOTENV: '1', ...env },
  }).waitForEnd();
}
