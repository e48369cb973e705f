const { existsSync } = require('node:fs');
const path = require('node:path');

const { refuseLocalSettings } = require('../functions/src/localSettings.js');

const ROOT = path.join(__dirname, '..');
const BUILDS = ['dev', 'test', 'release'];
const SERVER_SETTINGS = [
  'EXPO_PUBLIC_API_URL',
  'EXPO_PUBLIC_FIREBASE_API_KEY',
  'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
];
const ADAPTER_SETTINGS = {
  'billingAdapter.js': 'SATLIGHT_BILLING_ADAPTER',
  'pushAdapter.js': 'SATLIGHT_PUSH_ADAPTER',
};

function refuseUnfitRelease(env, inlined) {
  const adapters = Object.values(ADAPTER_SETTINGS).map((name) => [name, env[name]]);
  refuseLocalSettings([...inlined, ...adapters], ROOT);
  // With none of them, a build still serves as a check that the code compiles.
  const missing = SERVER_SETTINGS.filter((name) => !env[name]);
  if (missing.length > 0 && missing.length < SERVER_SETTINGS.length) {
    throw new Error(`This release names its server only in part. Set ${missing.join(' and ')}.`);
  }
  // This also turns down an emulator on the local network.
  if (env.EXPO_PUBLIC_API_URL && !env.EXPO_PUBLIC_API_URL.startsWith('https://')) {
    throw new Error('In a release, EXPO_PUBLIC_API_URL must start with https://.');
  }
}

function operatorsModule(env, setting) {
  if (!env[setting]) return undefined;
  const file = path.resolve(ROOT, env[setting]);
  if (!existsSync(file)) throw new Error(`${setting} names ${file}, which does not exist.`);
  return file;
}

/**
 * What the environment decides about a bundle: its inlined values, the files swapped in and the
 * folders that it may not import from.
 */
function buildSettings(env) {
  const build = env.SATLIGHT_BUILD || 'release';
  if (!BUILDS.includes(build)) {
    throw new Error(`SATLIGHT_BUILD must be one of ${BUILDS.join(', ')}, not "${build}".`);
  }
  const isRelease = build === 'release';
  const inlined = Object.entries(env)
    .filter(([name]) => name.startsWith('EXPO_PUBLIC_'))
    .sort();
  if (isRelease) refuseUnfitRelease(env, inlined);

  const localModule = (file) => !isRelease && path.join(ROOT, 'dev/app', file);
  const replacements = ['backend.js', ...Object.keys(ADAPTER_SETTINGS)]
    .map((file) => [
      path.join(ROOT, 'src/services', file),
      operatorsModule(env, ADAPTER_SETTINGS[file]) ?? localModule(file),
    ])
    .filter(([, replacement]) => replacement);

  return {
    inlined,
    replacements: Object.fromEntries(replacements),
    blockedFolders: isRelease ? ['dev', 'test'] : [],
  };
}

module.exports = { buildSettings };
