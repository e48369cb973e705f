import { savedReplies } from '@/services/savedReplies';
import { storageArea } from '@/services/storage';

const rows = storageArea('state');
const setAside = storageArea('unreadable');

/** A row that was read but makes no sense. Unlike a failed read, trying again will not mend it. */
class UnreadableRow extends Error {
  constructor(sliceName, cause) {
    super(`The saved ${sliceName} row is unreadable`, { cause });
    this.sliceName = sliceName;
  }
}

export async function readRow(slice) {
  const text = await rows.read(slice.name);
  if (text === null) return undefined;
  try {
    const { _persist, ...row } = JSON.parse(text);
    return slice.unpack(row, _persist.version);
  } catch (error) {
    throw new UnreadableRow(slice.name, error);
  }
}

/** The usual cause of a failed write is a full store, and cached replies can make way. */
async function writeMakingRoom(area, name, text) {
  try {
    await area.write(name, text);
  } catch {
    await savedReplies.clear();
    await area.write(name, text);
  }
}

export const writeRow = (slice, { _persist, ...state }) =>
  writeMakingRoom(rows, slice.name, JSON.stringify({ ...slice.pack(state), _persist }));

/** Moves a row out of the app's way without destroying it. */
export async function setRowAside(name) {
  await writeMakingRoom(setAside, `${name}:${Date.now()}`, await rows.read(name));
  await rows.remove(name);
}
