import { mkdtempSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { onShutdown } from './shutdown.js';

/** A new empty folder that is removed at shutdown. */
export function makeTempDir() {
  const dir = mkdtempSync(path.join(tmpdir(), 'satlight-'));
  onShutdown(() => rm(dir, { recursive: true, force: true, maxRetries: 3 }));
  return dir;
}
