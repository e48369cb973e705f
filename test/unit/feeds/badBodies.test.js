import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { test } from 'node:test';

import { frankfurterV1 } from '../../../functions/src/feeds/sources/frankfurter.js';
import { SOURCES } from '../../../functions/src/feeds/sources/index.js';
import { needsReference, readReference, referencePath } from '../../support/reference.js';
import { answering, callsOf } from './answers.js';

async function assertAllRefuse(bodies) {
  for (const [name, call] of [...SOURCES, frankfurterV1].flatMap(callsOf)) {
    for (const body of bodies) {
      const get = answering(body);
      await assert.rejects(call(get), `${name} accepted ${body}`);
      assert.ok(get.calls.length > 0, `${name} failed before it called its source`);
    }
  }
}

test('every adapter refuses a page, an empty or cut-off body and an error', () =>
  assertAllRefuse([
    '',
    'null',
    '[]',
    '{}',
    '{"last":"70',
    '<html><body>Busy</body></html>',
    '{"error":"down"}',
    '["error",1,"no"]',
  ]));

test("every adapter refuses the providers' own error bodies", needsReference, () => {
  const files = readdirSync(referencePath('feeds', 'samples')).filter((name) =>
    /error|-4\d\d/.test(name),
  );
  assert.equal(files.length, 6);
  return assertAllRefuse(files.map((name) => readReference('feeds', 'samples', name)));
});
