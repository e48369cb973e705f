import { execa } from 'execa';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { ROOT_DIR } from '../../../dev/setup/paths.js';
import { requireFreePorts, serve } from '../../../dev/setup/ports.js';

async function refusalOf(args, options) {
  const { exitCode, stderr } = await execa(process.execPath, args, {
    cwd: ROOT_DIR,
    reject: false,
    ...options,
  });
  assert.equal(exitCode, 1);
  return stderr;
}

test('a busy port is named', async (t) => {
  const { port, stop } = await serve(() => {});
  t.after(stop);
  await assert.rejects(requireFreePorts({ app: port }), {
    message: new RegExp(`^Port ${port} \\(app\\) is in use`),
  });
});

test('a missing Java is named in one sentence', async () => {
  assert.equal(
    await refusalOf(['dev/run.js', 'start', '--demo'], { env: { PATH: ROOT_DIR } }),
    "Firestore's emulator needs Java: install JDK 21 and try again.",
  );
});

test('an unknown test stage is refused with the choices', async () => {
  assert.match(
    await refusalOf(['test/run.js', 'units']),
    /^There is no stage named units: .* unit\b/,
  );
});
