import { sum } from 'd3-array';

import { packPage, unpackPage } from '@/domain/saved/pages';

import { storageArea } from './storage';

const MAX_CHARACTERS = 2_000_000;
const DROP_FIRST = /^candles\?interval=\dh/;
const DROP_LAST = /^(courses|glossary|rates|assets\/bitcoin)/;
const PROSE = /^(courses|glossary)/;

// A row is the time it was fetched, then a space and the reply as JSON, or ~ and that compressed.
const PLAIN = /^\d+ /;
const PACKED = /^\d+~/;

const area = storageArea('cache');

// Rows stay as text until a screen asks for one, so a full cache does not slow the launch.
let rows = new Map();

const worth = (key) => (DROP_LAST.test(key) ? 2 : DROP_FIRST.test(key) ? 0 : 1);

const jsonIn = (row) =>
  PACKED.test(row) ? unpackPage(row.replace(PACKED, '')) : row.replace(PLAIN, '');

/**
 * Compresses prose, which is slow enough to leave until room runs out. Then it drops rows until the
 * rest fit: the least needed kind first, and of a kind the largest.
 */
function makeRoom() {
  const size = (key) => rows.get(key).length;
  const keys = [...rows.keys()].sort((a, b) => worth(a) - worth(b) || size(b) - size(a));
  const fits = () => sum(rows.keys(), size) <= MAX_CHARACTERS;
  const changes = [];

  for (const key of keys.filter((each) => PROSE.test(each) && PLAIN.test(rows.get(each)))) {
    if (fits()) break;
    rows.set(key, `${savedReplies.fetchedAt(key)}~${packPage(jsonIn(rows.get(key)))}`);
    changes.push(area.write(key, rows.get(key)));
  }
  for (const key of keys) {
    if (fits()) break;
    rows.delete(key);
    changes.push(area.remove(key));
  }
  return Promise.all(changes);
}

/** The server's last reply to each query. All of it can be fetched again, so faults are quiet. */
export const savedReplies = {
  async load() {
    rows = new Map(await area.readAll().catch(() => []));
  },

  /** The saved reply, or undefined if there is none that still fits the schema. */
  read(key, schema) {
    try {
      return schema.parse(JSON.parse(jsonIn(rows.get(key))));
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
