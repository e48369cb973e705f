import { storageArea } from './storage';

const MAX_CHARACTERS = 2_000_000;
const DROP_FIRST = /^candles\?interval=\dh/;
const DROP_LAST = /^(courses|glossary|rates|assets\/bitcoin)/;

// A row is the time it was fetched, a space, and the reply as JSON.
const TIME_PREFIX = /^\d+ /;

const area = storageArea('cache');

// Rows stay as text until a screen asks for one, so a full cache does not slow the launch.
let rows = new Map();

const worth = (key) => (DROP_LAST.test(key) ? 2 : DROP_FIRST.test(key) ? 0 : 1);

/** Drops rows until the rest fit: the least needed kind first, and of a kind the largest. */
function makeRoom() {
  const size = (key) => rows.get(key).length;
  const keys = [...rows.keys()].sort((a, b) => worth(a) - worth(b) || size(b) - size(a));
  let excess = keys.reduce((sum, key) => sum + size(key), -MAX_CHARACTERS);
  const removals = [];
  for (const key of keys) {
    if (excess <= 0) break;
    excess -= size(key);
    rows.delete(key);
    removals.push(area.remove(key));
  }
  return Promise.all(removals);
}

/** The server's last reply to each query. All of it can be fetched again, so faults are quiet. */
export const savedReplies = {
  async load() {
    rows = new Map(await area.readAll().catch(() => []));
  },

  /** The saved reply, or undefined if there is none that still fits the schema. */
  read(key, schema) {
    try {
      return schema.parse(JSON.parse(rows.get(key).replace(TIME_PREFIX, '')));
    } catch {
      return undefined;
    }
  },

  fetchedAt: (key) => parseInt(rows.get(key), 10),

  async write(key, payload) {
    rows.set(key, `${Date.now()} ${JSON.stringify(payload)}`);
    try {
      await makeRoom();
      if (rows.has(key)) await area.write(key, rows.get(key));
    } catch {
      rows.delete(key);
    }
  },

  clear() {
    rows.clear();
    return area.clear();
  },
};
