import path from 'node:path';

const LOCAL_NAME =
  /EMULATOR|SIMULATOR|LOCAL_BACKEND|FAKE|(^|_)TEST(_|$)|^(CLOCK_ADAPTER|FEEDS_URL)$/;
const LOCAL_MODULE = /(^|[\\/])(dev|test)[\\/]|fake|mock|stub/i;
const LOCAL_VALUE =
  /\blocalhost\b|\b(127(\.\d+){3}|10\.0\.2\.2|0\.0\.0\.0)\b|\[::1\]|^(demo|emulator)-/i;

const SERVER_SETTING = /_(ADAPTER|EMULATOR_HOST)$|^(SIMULATOR|FEEDS|FEED_\w+)_URL$/;

function isLocal([name, value], root) {
  if (LOCAL_NAME.test(name)) return true;
  return name.endsWith('_ADAPTER')
    ? LOCAL_MODULE.test(path.relative(root, path.resolve(root, value)))
    : LOCAL_VALUE.test(value);
}

/** Throws if a `[name, value]` is for development only. Adapters' paths start from `root`. */
export function refuseLocalSettings(settings, root) {
  const local = settings.filter((setting) => setting[1] && isLocal(setting, root));
  if (local.length === 0) return;
  const names = local.map(([name]) => name).join(', ');
  throw new Error(`A release cannot use a fake, a test login or an emulator. Change ${names}.`);
}

export function refuseLocalServerSettings(env, root) {
  const settings = Object.entries(env).filter(([name]) => SERVER_SETTING.test(name));
  refuseLocalSettings(settings, root);
}

/** Stops a deployed server as it starts, which fails the deploy and leaves the last one serving. */
export function guardDeployment(env) {
  // Cloud Run sets K_SERVICE, and so does the emulator.
  if (!env.K_SERVICE || env.FUNCTIONS_EMULATOR === 'true') return;
  refuseLocalServerSettings(env, '.');
  if (!(env.DIGEST_KEY?.length >= 32)) {
    throw new Error('The secret DIGEST_KEY must hold at least 32 random characters.');
  }
}
