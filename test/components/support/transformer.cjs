// Compiles packages with esbuild, which is many times faster than Babel. The app's own code, and
// each file that needs one of the plugins that a phone's bundle is made with, still goes to Babel.
const { createTransformer } = require('babel-jest').default;
const { transformSync, version } = require('esbuild');
const { hash } = require('node:crypto');
const { readFileSync } = require('node:fs');
const path = require('node:path');

const FOR_PLUGINS =
  /@(no)?flow|EXPO_(?!OS\b)|APP_MANIFEST|createElement|codegenNative|import\.meta|jest\.mock/;
const MAKES_WORKLETS = /worklet|react-native-reanimated/;
// With no UI thread, these two call their own worklets as plain functions.
const RUNS_WORKLETS = /node_modules.react-native-(reanimated|worklets)\b/;
const NAMES_PLATFORM = /EXPO_OS|APP_MANIFEST/;

const SELF = hash('sha1', readFileSync(__filename) + version);
const LOADERS = { '.ts': 'ts', '.tsx': 'tsx' };

const needsBabel = (source, file) =>
  !file.includes('node_modules') ||
  FOR_PLUGINS.test(source) ||
  (MAKES_WORKLETS.test(source) && !RUNS_WORKLETS.test(file));

function compilerFor(caller) {
  // Without the engine, Babel would rewrite classes and much else that Hermes runs as it is.
  const babel = createTransformer({ caller: { ...caller, engine: 'hermes' } });

  const withEsbuild = (source, file) =>
    transformSync(source, {
      loader: LOADERS[path.extname(file)] ?? 'jsx',
      format: 'cjs',
      jsx: 'automatic',
      jsxImportSource: 'react-native-css-interop',
      define: { 'process.env.EXPO_OS': JSON.stringify(caller.platform) },
      supported: { 'dynamic-import': false },
      tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
    });

  return {
    getCacheKey: (source, file, options) =>
      needsBabel(source, file)
        ? babel.getCacheKey(source, file, { ...options, configString: SELF })
        : hash('sha1', [SELF, caller.platform, file, source].join()),
    process: (source, file, options) =>
      needsBabel(source, file)
        ? babel.process(source, file, options)
        : { code: withEsbuild(source, file).code },
  };
}

exports.createTransformer = ({ caller }) => {
  // Nearly every file comes out the same for both platforms, and so is compiled only once.
  const [own, common] = [caller, { ...caller, platform: 'android' }].map(compilerFor);
  const choose = (source) => (NAMES_PLATFORM.test(source) ? own : common);
  return {
    getCacheKey: (source, ...rest) => choose(source).getCacheKey(source, ...rest),
    process: (source, ...rest) => choose(source).process(source, ...rest),
  };
};
