import { readFileSync } from 'node:fs';
import Papa from 'papaparse';

/** A CSV file's rows, as objects of strings keyed by its header. */
export const readCsv = (file) =>
  Papa.parse(readFileSync(file, 'utf8'), { header: true, skipEmptyLines: true }).data;
