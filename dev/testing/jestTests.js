import { existsSync } from 'node:fs';
import path from 'node:path';

import { ROOT_DIR } from '../setup/paths.js';
import { readJson } from '../setup/readJson.js';
import { runTool } from '../setup/runTool.js';
import { makeTempDir } from '../setup/tempDir.js';

function resultsOfFile({ name, status, assertionResults }) {
  const file = path.relative(ROOT_DIR, name);
  const results = assertionResults.map((test) => ({
    name: `${file}: ${test.fullName}`,
    outcome: ['passed', 'failed'].includes(test.status) ? test.status : 'skipped',
  }));
  // A file that cannot load has no tests to carry its failure.
  return results.length === 0 && status === 'failed' ? [{ name: file, outcome: status }] : results;
}

/** Runs the component tests. Resolves to `{ name, outcome }` for each. */
export async function runJestTests() {
  const report = path.join(makeTempDir(), 'jest.json');
  const passed = await runTool('jest', '--json', '--outputFile', report);
  const results = existsSync(report) ? readJson(report).testResults.flatMap(resultsOfFile) : [];
  if (!passed && results.every(({ outcome }) => outcome !== 'failed'))
    throw new Error('Jest failed.');
  return results;
}
