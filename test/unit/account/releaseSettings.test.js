import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';

import { buildSettings } from '../../../config/buildSettings.cjs';
import { expoEnvironment } from '../../../dev/expo/cli.js';
import { EXAMPLE_SERVER } from '../../../dev/expo/exportApp.js';
import { ROOT_DIR } from '../../../dev/setup/paths.js';
import { guardDeployment } from '../../../functions/src/localSettings.js';

const inRoot = (file) => path.join(ROOT_DIR, file);
const BILLING = inRoot('src/services/billingAdapter.js');

const DEPLOYED = { K_SERVICE: 'api', MAIL_ADAPTER: 'adapters/mail.js' };

test('a build is a release unless it says otherwise, and has no fake', () => {
  const settings = buildSettings({});
  assert.deepEqual(settings.replacements, {});
  assert.deepEqual(settings.blockedFolders, ['dev', 'test']);
});

test('a development build has the fakes, and a named module wins in any build', () => {
  const billingIn = (env) => buildSettings({ ...EXAMPLE_SERVER, ...env }).replacements[BILLING];
  const named = { SATLIGHT_BILLING_ADAPTER: 'src/services/billing.js' };

  assert.equal(billingIn({ SATLIGHT_BUILD: 'dev' }), inRoot('dev/app/billingAdapter.js'));
  assert.equal(billingIn({ SATLIGHT_BUILD: 'dev', ...named }), inRoot('src/services/billing.js'));
  assert.equal(billingIn(named), inRoot('src/services/billing.js'));
});

for (const [name, value] of [
  ['SATLIGHT_BILLING_ADAPTER', 'dev/app/billingAdapter.js'],
  ['SATLIGHT_BILLING_ADAPTER', 'adapters/missing.js'],
  ['SATLIGHT_PUSH_ADAPTER', 'src/../dev/app/pushAdapter.js'],
  ...Object.keys(EXAMPLE_SERVER).map((required) => [required, '']),
  ['EXPO_PUBLIC_API_URL', 'https://localhost:5001/api'],
  ['EXPO_PUBLIC_API_URL', 'http://api.example.com'],
  ['EXPO_PUBLIC_FIREBASE_PROJECT_ID', 'demo-satlight'],
  ['EXPO_PUBLIC_LOCAL_BACKEND', '{}'],
  ['EXPO_PUBLIC_TEST_LOGIN', 'ada@example.com'],
]) {
  test(`a release build refuses ${name}=${value}`, () => {
    assert.throws(() => buildSettings({ ...EXAMPLE_SERVER, [name]: value }), new RegExp(name));
  });
}

for (const [name, value] of [
  ['RECEIPT_ADAPTER', '../dev/receipts.js'],
  ['SMS_ADAPTER', 'adapters/fakeSms.js'],
  ['CLOCK_ADAPTER', 'adapters/clock.js'],
  ['FIREBASE_AUTH_EMULATOR_HOST', 'example.com:9099'],
  ['FEEDS_URL', 'https://example.com'],
]) {
  test(`a deployed server refuses ${name}=${value}, which the emulator takes`, () => {
    const env = { ...DEPLOYED, [name]: value };
    assert.throws(() => guardDeployment(env), new RegExp(`Change ${name}\\.`));
    assert.doesNotThrow(() => guardDeployment({ ...env, FUNCTIONS_EMULATOR: 'true' }));
  });
}

test('a deployed server needs its digest key, and is given its keys as secrets', async () => {
  assert.throws(() => guardDeployment({ ...DEPLOYED, DIGEST_KEY: 'short' }), /DIGEST_KEY/);
  guardDeployment({ ...DEPLOYED, DIGEST_KEY: 'k'.repeat(32) });

  for (const deployed of Object.values(await import('../../../functions/index.js'))) {
    const secrets = deployed.__endpoint.secretEnvironmentVariables.map(({ key }) => key);
    assert.deepEqual(secrets, ['DIGEST_KEY', 'MODEL_API_KEY']);
  }
});

test('Expo stays offline, unless an iPhone needs it signed in', () => {
  assert.equal(expoEnvironment('dev').EXPO_OFFLINE, '1');
  assert.equal('EXPO_OFFLINE' in expoEnvironment('dev', { online: true }), false);
});
