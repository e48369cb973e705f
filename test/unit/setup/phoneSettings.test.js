import { execa } from 'execa';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { expoCommand, expoEnvironment } from '../../../dev/expo/cli.js';
import { ROOT_DIR } from '../../../dev/setup/paths.js';

// What `expo prebuild` would write, once every plugin has run.
const [node, ...args] = expoCommand('config', '--type', 'introspect', '--json');
const { stdout } = await execa(node, args, { cwd: ROOT_DIR, env: expoEnvironment('test') });
const { ios, android } = JSON.parse(stdout)._internal.modResults;

test('the iOS app has the scene without which iOS 27 will not launch it', () => {
  const { UISceneConfigurations: scenes } = ios.infoPlist.UIApplicationSceneManifest;
  assert.equal(
    scenes.UIWindowSceneSessionRoleApplication[0].UISceneDelegateClassName,
    'EXExpoAppSceneDelegate',
  );
});

test('Android does not copy the portfolio to its cloud backup', () => {
  assert.equal(android.manifest.manifest.application[0].$['android:allowBackup'], 'false');
});
