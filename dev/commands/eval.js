import { writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { startScratchBackend } from '../emulators/scratchBackend.js';
import { tally } from '../eval/grade.js';
import { readQuestions } from '../eval/questions.js';
import { runQuestions } from '../eval/runQuestions.js';
import { fromUsersFolder } from '../setup/paths.js';
import { SetupError } from '../setup/setupError.js';

const OPTIONS = { data: { type: 'string' }, save: { type: 'string' } };

function printFailure({ id, kind, level, history, question, answer, faults }) {
  if (faults.length === 0) return;
  console.log(`\n${id} (${kind}, ${level}): ${[...history, question].join(' → ')}`);
  for (const fault of faults) console.log(`  ✗ ${fault.slice(0, 160)}`);
  console.log(answer.replace(/^/gm, '  │ '));
}

/** Grades a question file on a backend of its own: the model's if MODEL_URL is set. */
export async function run(args) {
  const { values, positionals } = parseArgs({ args, options: OPTIONS, allowPositionals: true });
  if (positionals.length !== 1) {
    throw new SetupError('Usage: npm run eval -- FILE [--data DIR] [--save ANSWERS.jsonl]');
  }
  const questions = readQuestions(fromUsersFolder(positionals[0]));
  if (questions.length === 0) throw new SetupError(`${positionals[0]} holds no questions.`);

  const env = Object.fromEntries(
    Object.entries(process.env).filter(([name]) => name.startsWith('MODEL_')),
  );
  console.log(
    `Asking ${questions.length} questions of the ${env.MODEL_URL ? 'model' : 'built-in'} engine…`,
  );
  if (!values.data) console.log('Past prices are simulated, so questions about them need --data.');
  const backend = await startScratchBackend({
    env,
    dataDir: values.data && fromUsersFolder(values.data),
  });
  const results = await runQuestions(backend, questions, printFailure);

  if (values.save) {
    const lines = results.map(({ must, mustNot, ...result }) => `${JSON.stringify(result)}\n`);
    writeFileSync(fromUsersFolder(values.save), lines.join(''));
  }
  console.log();
  for (const { name, passed, asked } of tally(results)) {
    console.log(
      `${name.padEnd(14)}${`${passed}/${asked}`.padStart(9)}  ${((100 * passed) / asked).toFixed(1)}%`,
    );
  }
}
