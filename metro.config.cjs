const { createHash } = require('node:crypto');
const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const { buildSettings } = require('./config/buildSettings.cjs');

const settings = buildSettings(process.env);
const config = getDefaultConfig(__dirname);

// An export inlines the settings, but Metro leaves them out of its cache key. The development server
// adds them to each bundle afresh, so its cache holds whatever ports a run has.
const cached = process.env.SATLIGHT_BUILD === 'dev' ? { ...settings, inlined: [] } : settings;
config.cacheVersion = createHash('sha256').update(JSON.stringify(cached)).digest('hex');

// A module runs when it is first used, so the launch pays only for the first screen. One that must
// run earlier is imported for its effect in app/_layout.jsx.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// The server's own packages would put a second copy of zod in the bundle.
const folderPattern = (folder) =>
  new RegExp(`^${path.join(__dirname, folder).replace(/\W/g, '\\$&')}`);
config.resolver.blockList = [
  config.resolver.blockList,
  ['functions/node_modules', 'bench/node_modules', '.satlight'].map(folderPattern),
  settings.blockedFolders.map((folder) => folderPattern(folder + path.sep)),
].flat();

config.resolver.resolveRequest = (context, name, platform) => {
  const found = context.resolveRequest(context, name, platform);
  const replacement = settings.replacements[found.filePath];
  return replacement ? { ...found, filePath: replacement } : found;
};

module.exports = withNativeWind(config, {
  input: './src/theme/global.css',
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
