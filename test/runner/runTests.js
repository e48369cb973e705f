import { group } from 'd3-array';
import { execa } from 'execa';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { ROOT_DIR } from '../../dev/setup/paths.js';
import { onShutdown } from '../../dev/setup/shutdown.js';
import { makeTempDir } from '../../dev/setup/tempDir.js';

const LIMIT_MS = 30 * 60_000;
const REPORTER = new URL('reporter.js', import.meta.url);
const NODE_TOTALS = /^ℹ (tests|suites|pass|fail|cancelled|skipped|todo|duration_ms) .*\n?/gm;

/**
 * Runs a program, and prints its output in one piece so that others' cannot cut into it. Resolves
 * to the `{ name, outcome }` of each test that `readResults` finds afterwards.
 */
async function runProgram({ name, command: [file, ...args], env, readResults }) {
  const child = execa(file, args, {
    cwd: ROOT_DIR,
    env,
    preferLocal: true,
    stdin: 'ignore',
    all: true,
    reject: false,
    timeout: LIMIT_MS,
  });
  onShutdown(() => child.kill() && child);
  const { all, failed, durationMs } = await child;
  const output = all.replace(NODE_TOTALS, '').trimEnd();
  console.log(`\n# ${name} (${Math.round(durationMs / 1000)} s)${output && `\n${output}`}`);

  const results = readResults(failed);
  // A program that crashed, or ended before it reported, has no test to carry its failure.
  const isUnexplained =
    (failed || results.length === 0) && results.every(({ outcome }) => outcome !== 'failed');
  return isUnexplained ? [...results, { name, outcome: 'failed' }] : results;
}

const newReport = () => path.join(makeTempDir(), 'report.json');
const readReport = (file) => JSON.parse((existsSync(file) && readFileSync(file, 'utf8')) || 'null');

/** Runs a check that passes or fails as a whole, and counts as one test. */
export const runCheck = (name, command) =>
  runProgram({
    name,
    command,
    readResults: (failed) => [{ name, outcome: failed ? 'failed' : 'passed' }],
  });

// What such a file sets, and what its imports then read, would outlast it in a shared process.
const setsEnvironment = (file) =>
  readFileSync(path.join(ROOT_DIR, file), 'utf8').includes('process.env');

/** A folder's test files, in groups that each share a process, as `groupOf(file, index)` names them. */
export function testFilesIn(folder, groupOf = (file) => file) {
  const files = readdirSync(path.join(ROOT_DIR, 'test', folder), { recursive: true })
    .filter((file) => file.endsWith('.test.js'))
    .map((file) => path.join('test', folder, file))
    .sort();
  const groups = group(files, (file, index) =>
    setsEnvironment(file) ? file : groupOf(file, index),
  );
  return [...groups.values()];
}

/** Runs test files one after another, in one process. */
export function runTestFiles(files, env) {
  const report = newReport();
  return runProgram({
    name: files.length > 1 ? `${files[0]} and ${files.length - 1} more` : files[0],
    command: [
      process.execPath,
      ...['--test-reporter=spec', '--test-reporter-destination=stdout'],
      ...[`--test-reporter=${REPORTER}`, `--test-reporter-destination=${report}`],
      ...[path.join(import.meta.dirname, 'severalFiles.js'), ...files],
    ],
    env,
    readResults: () =>
      (readReport(report) ?? []).map(({ file, name, outcome }) => ({
        name: `${path.basename(file)}: ${name}`,
        outcome,
      })),
  });
}

const resultsOfJestFile = ({ name, assertionResults }) =>
  assertionResults.map(({ fullName, status }) => ({
    name: `${path.relative(ROOT_DIR, name)}: ${fullName}`,
    outcome: ['passed', 'failed'].includes(status) ? status : 'skipped',
  }));

export function runJest(env) {
  const report = newReport();
  return runProgram({
    name: 'components',
    command: ['jest', '--json', '--outputFile', report],
    env,
    readResults: () => readReport(report)?.testResults.flatMap(resultsOfJestFile) ?? [],
  });
}
