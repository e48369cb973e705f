import android from 'jest-expo/android/jest-preset.js';
import ios from 'jest-expo/ios/jest-preset.js';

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

const project = ({ watchPlugins, ...preset }) => ({
  ...preset,
  testMatch: ['<rootDir>/test/components/**/*.test.jsx'],
  roots: ['<rootDir>/test/components'],
  resolver: 'react-native-worklets/jest/resolver.js',
  transform: { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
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
  projects: [ios, android].map(project),
  globalSetup: '<rootDir>/test/components/support/compileStyles.cjs',
  testTimeout: 120_000,
  // One for each preset's walk through every route. On two cores Jest would use only one.
  maxWorkers: 2,
};
