import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const dirs = [];

process.on('exit', () => {
  for (const dir of dirs) rmSync(dir, { recursive: true, force: true, maxRetries: 3 });
});

/** A new empty folder that is removed when this process ends. */
export function makeTempDir() {
  dirs.push(mkdtempSync(path.join(tmpdir(), 'satlight-')));
  return dirs.at(-1);
}
