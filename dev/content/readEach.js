import { ContentError } from '../../functions/src/content/files.js';

/** Reads what it can, so that one faulty file does not hide the faults in the others. */
export function readEach(items, readOne) {
  const result = { read: [], faults: [] };
  for (const item of items) {
    try {
      result.read.push(readOne(item));
    } catch (error) {
      if (!(error instanceof ContentError || error.code === 'ENOENT')) throw error;
      result.faults.push(error.message);
    }
  }
  return result;
}
