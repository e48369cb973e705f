import { createRequire } from 'node:module';

/** Expo's command line, run by this Node itself so that a signal reaches it and not a wrapper. */
export const expoCommand = (...args) => [
  process.execPath,
  createRequire(import.meta.url).resolve('expo/bin/cli'),
  ...args,
];

/** Settings for a `dev`, `test` or `release` build, where Expo calls out only if `online`. */
export const expoEnvironment = (build, { online } = {}) => ({
  SATLIGHT_BUILD: build,
  ...(!online && { EXPO_OFFLINE: '1' }),
  EXPO_NO_TELEMETRY: '1',
  // Without this, Expo downloads the React Native DevTools window.
  EXPO_UNSTABLE_HEADLESS: '1',
});
