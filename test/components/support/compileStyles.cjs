const { execFileSync } = require('node:child_process');
const { mkdirSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const { cssToReactNativeRuntime } = require('react-native-css-interop/css-to-rn');

const TAILWIND = [require.resolve('tailwindcss/lib/cli'), '--no-autoprefixer'];

/** Jest's global set-up: compiles the class names for a phone, as Metro does for a bundle. */
module.exports = ({ rootDir }) => {
  const css = execFileSync(process.execPath, [...TAILWIND, '--input', 'src/theme/global.css'], {
    cwd: rootDir,
    env: { ...process.env, NATIVEWIND_OS: 'native' },
    stdio: 'pipe',
  });
  const file = path.join(rootDir, '.satlight', 'phoneStyles.json');
  mkdirSync(path.dirname(file), { recursive: true });
  writeFileSync(file, JSON.stringify(cssToReactNativeRuntime(css, { inlineRem: 16 })));
  process.env.SATLIGHT_PHONE_STYLES = file;
};
