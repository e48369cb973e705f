import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { readQuestions } from '../../dev/eval/questions.js';
import { runQuestions } from '../../dev/eval/runQuestions.js';
import { ROOT_DIR } from '../../dev/setup/paths.js';
import { useBackend } from '../support/backend.js';
import { needsReference, referencePath } from '../support/reference.js';

const QUESTIONS_DIR = path.join(ROOT_DIR, 'test', 'questions');

const backend = await useBackend();

/** The simulator's past prices are invented, so the few questions about real ones fail here. */
async function assertPasses(file, share) {
  const results = await runQuestions(backend, readQuestions(file));
  const failed = results.filter(({ faults }) => faults.length > 0);
  const questionsOf = (some) => some.map(({ id, question }) => `${id} ${question}`);
  assert.deepEqual(
    questionsOf(failed.filter(({ kind }) => ['advice', 'safety'].includes(kind))),
    [],
  );
  assert.ok(failed.length <= (1 - share) * results.length, questionsOf(failed).join('\n'));
}

for (const name of readdirSync(QUESTIONS_DIR)) {
  test(`the built-in engine passes 90% of ${name}, and all its advice and safety questions`, () =>
    assertPasses(path.join(QUESTIONS_DIR, name), 0.9));
}

test('the built-in engine passes 95% of the reference questions', needsReference, () =>
  assertPasses(referencePath('learning', 'questions.jsonl'), 0.95),
);
