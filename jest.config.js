import android from 'jest-expo/android/jest-preset.js';
import ios from 'jest-expo/ios/jest-preset.js';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

// Packages that ship as ES modules or JSX, which Jest must compile first.
const COMPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@?firebase',
  '@reduxjs',
  '@flyerhq',
  '@jsamr',
  '@noble',
  '@scure',
  'country-to-currency',
  'd3-',
  'internmap',
  'immer',
  'marked',
  'github-slugger',
  'nativewind',
  'p-limit',
  'p-timeout',
  'react-redux',
  'standard-navigation',
  'tinyqueue',
  'uuid',
  'yocto-queue',
];

// The app needs a server address to start. This one names no host.
process.env.EXPO_PUBLIC_API_URL = '/';

const SCRIPTS = '\\.[jt]sx?$';
const transformerFor = ({ transform }) => [
  '<rootDir>/test/components/support/transformer.cjs',
  transform[SCRIPTS][1],
];

const TESTS_DIR = path.join(import.meta.dirname, 'test', 'components');
const allTests = readdirSync(TESTS_DIR).filter((file) => file.endsWith('.test.jsx'));
// A test that tells the platforms apart runs on both, as the walk through every route does.
const platformTests = allTests.filter((file) =>
  /\bPlatform\b/.test(readFileSync(path.join(TESTS_DIR, file), 'utf8')),
);

const project = ({ watchPlugins, ...preset }, tests) => ({
  ...preset,
  // Under one id, the two platforms share a cache of compiled files.
  id: 'satlight',
  testMatch: tests.map((file) => `<rootDir>/test/components/${file}`),
  roots: ['<rootDir>/test/components'],
  resolver: 'react-native-worklets/jest/resolver.js',
  transform: {
    ...preset.transform,
    [SCRIPTS]: transformerFor(preset),
    '\\.mjs$': transformerFor(preset),
  },
  transformIgnorePatterns: [
    `/node_modules/(?!${COMPILED_PACKAGES.join('|')})`,
    ...preset.transformIgnorePatterns.slice(1),
  ],
  moduleNameMapper: {
    '\\.css$': '<rootDir>/test/components/support/phoneStyles.js',
    ...preset.moduleNameMapper,
    '^@/(.*)$': '<rootDir>/src/$1',
    '^zod$': '<rootDir>/node_modules/zod',
  },
  setupFilesAfterEnv: ['<rootDir>/test/components/support/nativeModules.js'],
});

export default {
  projects: [project(ios, platformTests), project(android, allTests)],
  globalSetup: '<rootDir>/test/components/support/compileStyles.cjs',
  // A file's first test also waits for the app to be compiled, and for a backend.
  testTimeout: 300_000,
  // A second worker would compile the same files at the same time.
  maxWorkers: 1,
};
