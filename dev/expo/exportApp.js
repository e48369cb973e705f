import { ROOT_DIR } from '../setup/paths.js';
import { startService } from '../setup/service.js';
import { expoCommand, expoEnvironment } from './cli.js';

// A release that is only checked or measured names this server, unless the shell names another.
export const EXAMPLE_SERVER = {
  EXPO_PUBLIC_API_URL: 'https://api.example.com',
  EXPO_PUBLIC_FIREBASE_API_KEY: 'example-key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'example-project',
};

/** Bundles the app for one platform into `outputDir`, which Expo empties first. */
export function exportApp({ build, platform, outputDir, env, flags = [] }) {
  const server = build === 'release' && !process.env.EXPO_PUBLIC_API_URL && EXAMPLE_SERVER;
  return startService({
    name: `The ${platform} export`,
    command: expoCommand('export', '--platform', platform, '--output-dir', outputDir, ...flags),
    cwd: ROOT_DIR,
    env: { ...expoEnvironment(build), EXPO_NO_DOTENV: '1', ...server, ...env },
  }).waitForEnd();
}
