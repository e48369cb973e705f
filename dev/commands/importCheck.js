import { existsSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { ImportProblem } from '../../src/domain/csv/ImportProblem.js';
import { rowsIn } from '../../src/domain/csv/preview.js';
import { FILE_TOO_LARGE, MAX_FILE_BYTES, readTrades } from '../../src/domain/csv/readTrades.js';
import { SetupError } from '../setup/setupError.js';

const USAGE = 'Usage: npm run -s import:check -- [--day-first | --month-first] FILE...';

function readFile(name) {
  // npm runs scripts in the project's folder, wherever they were typed.
  const file = path.resolve(process.env.INIT_CWD ?? '', name);
  if (!existsSync(file) || statSync(file).isDirectory())
    throw new SetupError(`There is no file at ${file}.`);
  if (statSync(file).size > MAX_FILE_BYTES)
    throw new ImportProblem('file too large', FILE_TOO_LARGE);
  return readFileSync(file, 'utf8');
}

function check(name, dateOrder) {
  try {
    const { trades, skips } = readTrades(readFile(name), { nowMs: Date.now(), dateOrder });
    return {
      transactions: trades.map(({ dcaPlanId, note, ...figures }) => figures),
      skipped: rowsIn(skips),
    };
  } catch (error) {
    if (!(error instanceof ImportProblem)) throw error;
    console.error(error.message);
    return { ask: error.ask };
  }
}

/** Prints what the app's importer makes of a CSV file. Several files are listed by name. */
export function run(args) {
  const { values, positionals: files } = parseArgs({
    args,
    allowPositionals: true,
    options: { 'day-first': { type: 'boolean' }, 'month-first': { type: 'boolean' } },
  });
  if (files.length === 0) throw new SetupError(USAGE);

  const dateOrder = (values['day-first'] && 'dayFirst') ?? (values['month-first'] && 'monthFirst');
  const results = files.map((file) => [path.basename(file), check(file, dateOrder)]);
  console.log(
    JSON.stringify(files.length > 1 ? Object.fromEntries(results) : results[0][1], null, 2),
  );
}
