import expo from 'eslint-config-expo/flat.js';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import { createRequire } from 'node:module';

const benchPackages = Object.keys(
  createRequire(import.meta.url)('./bench/package.json').dependencies,
);

// Imports run one way: each layer may use only those after it.
const LAYERS = [
  ['app'],
  ['src/components'],
  ['src/hooks'],
  ['src/workflows'],
  ['src/store', 'src/services'],
  ['src/domain'],
  ['functions/core'],
];

const SERVER_LAYERS = [
  ['app.js'],
  ['routes'],
  ['assistant', 'alerts'],
  ['accounts', 'courses', 'holders', 'market'],
  ['cache'],
  ['feeds'],
  ['content', 'http', 'adapters.js', 'clock.js', 'firebase.js', 'settings.js'],
].map((layer) => layer.map((name) => `functions/src/${name}`));

const oneWay = (layers) =>
  layers.slice(1).map((target, index) => ({ target, from: layers.slice(0, index + 1).flat() }));

const importZones = [
  ...oneWay(LAYERS),
  ...oneWay(SERVER_LAYERS),
  {
    target: ['app', 'src/components'],
    from: ['src/workflows', 'src/store', 'src/services'],
    message: 'Screens reach data through a hook.',
  },
  {
    target: ['app', 'src', 'functions'],
    from: ['dev', 'test', 'bench'],
    message: 'Settings name the fakes.',
  },
  { target: 'dev', from: ['test', 'bench'] },
  {
    target: ['app', 'src', 'functions/core'],
    from: ['functions/src', 'functions/content'],
    message: 'This stays on the server.',
  },
  { target: 'functions', from: ['app', 'src'], message: 'A deploy uploads only functions/.' },
];

const message = 'Hermes, the JavaScript engine on phones, lacks this.';
const missingOnPhones = [
  ...['toSorted', 'groupBy', 'fromAsync', 'formatToParts'].map((property) => ({ property })),
  ...['RelativeTimeFormat', 'DisplayNames', 'PluralRules', 'ListFormat', 'Segmenter'].map(
    (property) => ({ object: 'Intl', property }),
  ),
].map((entry) => ({ ...entry, message }));

const iteratorHelper =
  'MemberExpression[property.name=/^(map|filter|find|some|every|reduce|forEach|flatMap|toArray|take|drop)$/]' +
  '[object.callee.property.name=/^(keys|values|entries)$/][object.arguments.length=0]';

export default defineConfig([
  { ignores: ['.satlight/', '.expo/', 'dist/'] },
  expo,
  {
    settings: { 'import/resolver': { typescript: { project: 'jsconfig.json' } } },
    rules: {
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'import/named': 'error',
      // These parse every imported package, which takes most of the run and finds nothing.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['{app,src,functions/core}/**/*.{js,jsx}'],
    rules: {
      'no-console': 'error',
      'no-restricted-properties': [
        'error',
        ...missingOnPhones,
        {
          object: 'router',
          property: 'push',
          message: 'Use navigate: a double tap would push twice.',
        },
      ],
      'no-restricted-globals': [
        'error',
        { name: 'crypto', message },
        { name: 'FinalizationRegistry', message },
      ],
      'no-restricted-syntax': ['error', { selector: iteratorHelper, message }],
      'no-restricted-imports': [
        'error',
        ...['date-fns', '@expo/vector-icons', '@expo-google-fonts/manrope'].map((name) => ({
          name,
          message: 'Import one module: the root puts the whole package in the bundle.',
        })),
      ],
    },
  },
  {
    files: ['*.{js,cjs}', '{bench,config,dev,functions,test}/**/*.{js,cjs}'],
    languageOptions: { globals: globals.node },
    // Node itself refuses a name that a package lacks, so no package's types need parsing for it.
    settings: { 'import/ignore': ['node_modules'] },
    // Node code has no React hooks, and reads its environment at run time.
    rules: {
      'react-hooks/rules-of-hooks': 'off',
      'expo/no-dynamic-env-var': 'off',
      'expo/no-env-var-destructuring': 'off',
    },
  },
  // The peers are installed only when a benchmark runs.
  {
    files: ['bench/**/*.{js,jsx}'],
    rules: { 'import/no-unresolved': ['error', { ignore: benchPackages }] },
  },
  { files: ['test/components/**/*.{js,jsx}'], languageOptions: { globals: globals.jest } },
]);
