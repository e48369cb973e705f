import { sum, zip } from 'd3-array';

import { packPage, unpackPage } from '@/domain/saved/pages';

import { storageArea } from './storage';

const MAX_CHARACTERS = 2_000_000;
const FOR_THE_PRICE = ['quote', 'rates'];
const DROP_FIRST = /^candles\?interval=\dh/;
const DROP_LAST = /^(courses|glossary|rates|assets\/bitcoin)/;
const PROSE = /^(courses|glossary)/;

// A row is the time it was fetched, then a space and the reply as JSON, or ~ and that compressed.
const PLAIN = /^\d+ /;
const PACKED = /^\d+~/;

const area = storageArea('cache');

// Rows stay as text until a screen asks for one.
let rows = new Map();
let loadingRest;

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

async function readRestInto(loaded) {
  // A turn later, the first screen has been drawn.
  await new Promise((resolve) => setTimeout(resolve));
  for (const [key, row] of await area.readAll().catch(() => [])) loaded.set(key, row);
}

/** The server's last reply to each query. All of it can be fetched again, so faults are quiet. */
export const savedReplies = {
  /** Reads only the rows that show a price, so that a full cache does not slow the launch. */
  async load() {
    const found = await Promise.all(FOR_THE_PRICE.map(area.read)).catch(() => []);
    rows = new Map(zip(FOR_THE_PRICE, found).filter(([, row]) => row));
    loadingRest = undefined;
  },

  /** Resolves once `read` knows every row. */
  loadRest: () => (loadingRest ??= readRestInto(rows)),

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
    await savedReplies.loadRest();
    rows.set(key, `${Date.now()} ${JSON.stringify(payload)}`);
    try {
      await makeRoom();
      if (rows.has(key)) await area.write(key, rows.get(key));
    } catch {
      rows.delete(key);
    }
  },

  clear() {
    // A read that is under way fills the old map.
    rows = new Map();
    loadingRest = Promise.resolve();
    return area.clear();
  },
};
