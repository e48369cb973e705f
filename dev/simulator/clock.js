import { renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { makeTempDir } from '../setup/tempDir.js';

/**
 * The movable time that the simulator and the server share. The emulator's workers are separate
 * processes and read it synchronously, so they learn of each change through a file.
 */
export function createClock() {
  const file = path.join(makeTempDir(), 'offset.json');
  let offsetMs;

  function setOffset(ms) {
    offsetMs = ms;
    writeFileSync(`${file}.next`, `${ms}`);
    renameSync(`${file}.next`, file);
  }
  setOffset(0);

  return {
    env: {
      CLOCK_ADAPTER: fileURLToPath(new URL('clockAdapter.js', import.meta.url)),
      CLOCK_OFFSET_FILE: file,
    },
    now: () => Date.now() + offsetMs,
    advance: (ms) => setOffset(offsetMs + ms),
    reset: () => setOffset(0),
  };
}
