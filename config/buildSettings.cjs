const path = require('node:path');

const ROOT = path.join(__dirname, '..');
const BUILDS = ['dev', 'test', 'release'];
const SWAPPED_FILES = ['backend.js', 'billingAdapter.js', 'pushAdapter.js'];

/** What the environment decides about a bundle: its inlined values and the files swapped in. */
function buildSettings(env) {
  const build = env.SATLIGHT_BUILD || 'release';
  if (!BUILDS.includes(build)) {
    throw new Error(`SATLIGHT_BUILD must be one of ${BUILDS.join(', ')}, not "${build}".`);
  }
  const swapped = build === 'release' ? [] : SWAPPED_FILES;

  return {
    inlined: Object.entries(env)
      .filter(([name]) => name.startsWith('EXPO_PUBLIC_'))
      .sort(),
    replacements: Object.fromEntries(
      swapped.map((file) => [
        path.join(ROOT, 'src/services', file),
        path.join(ROOT, 'dev/app', file),
      ]),
    ),
  };
}

module.exports = { buildSettings };
