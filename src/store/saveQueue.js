import { writeRow } from './stateRows';

/**
 * Writes slices one at a time, so that a slow write never lands on top of a newer one. A slice
 * that could not be written stays queued. `onResult` hears whether everything is on the device.
 */
export function createSaveQueue(onResult) {
  const unsaved = new Map();
  let lastRun = Promise.resolve();

  async function writeAll() {
    let saved = true;
    for (const [slice, state] of [...unsaved]) {
      try {
        await writeRow(slice, state);
        if (unsaved.get(slice) === state) unsaved.delete(slice);
      } catch {
        saved = false;
      }
    }
    onResult(saved);
    return saved;
  }

  const drain = () => (lastRun = lastRun.then(writeAll));

  return {
    drain,
    add(slice, state) {
      unsaved.set(slice, state);
      return drain();
    },
  };
}
