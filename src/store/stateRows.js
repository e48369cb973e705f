import { cutIntoPages, packPage, PAGE_LENGTH, unpackPage } from '@/domain/saved/pages';
import { savedReplies } from '@/services/savedReplies';
import { storageArea } from '@/services/storage';
import { newId } from '@/utils/newId';

// Storage writes one row whole or not at all, and promises no more. So every save takes effect
// in one write: that of a slice's row, or of the journal if it changes several. A long text goes
// into new pages first, and its row only lists them.
const rows = storageArea('state');
const pages = storageArea('page');
const setAside = storageArea('unreadable');

const JOURNAL = 'journal';
const PAGE_LIST = '{"_pages":';

// A page never changes, so its text need be unpacked only once.
const pageTexts = new Map();

/** A row that was read but makes no sense. Unlike a failed read, trying again will not mend it. */
class UnreadableRow extends Error {
  constructor(sliceName, cause) {
    super(`The saved ${sliceName} row is unreadable`, { cause });
    this.sliceName = sliceName;
  }
}

/** Runs `read`, and blames the row `name` for whatever it throws. */
export function makeSenseOf(name, read) {
  try {
    return read();
  } catch (error) {
    throw new UnreadableRow(name, error);
  }
}

/** The rows of the last save that have yet to be copied into their places. */
async function readJournal() {
  const text = await rows.read(JOURNAL);
  return makeSenseOf(JOURNAL, () => JSON.parse(text));
}

async function currentRows(names) {
  const [journal, ...found] = await Promise.all([readJournal(), ...names.map(rows.read)]);
  return names.map((name, index) => journal?.[name] ?? found[index]);
}

const pageIdsIn = (name, row) =>
  row?.startsWith(PAGE_LIST) ? makeSenseOf(name, () => JSON.parse(row)._pages) : [];

const sliceOfPage = (id) => id.split(':')[0];

async function readPage(id) {
  const packed = await pages.read(id);
  const text = makeSenseOf(sliceOfPage(id), () => unpackPage(packed));
  pageTexts.set(id, text);
  return text;
}

/** The text saved under each name, or null where there is none. */
export async function readTexts(names) {
  const texts = (await currentRows(names)).map(async (row, index) => {
    const ids = pageIdsIn(names[index], row);
    return ids.length > 0 ? (await Promise.all(ids.map(readPage))).join('') : row;
  });
  return Promise.all(texts);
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

/** Writes the pages that `text` needs beyond those already saved, and gives the row that lists them. */
async function writePages(name, text) {
  const [row] = await currentRows([name]);
  const savedIds = pageIdsIn(name, row);
  const saved = await Promise.all(savedIds.map((id) => pageTexts.get(id) ?? readPage(id)));

  const ids = [];
  for (const page of cutIntoPages(text, saved)) {
    const id = savedIds[saved.indexOf(page)] ?? `${name}:${newId()}`;
    if (!savedIds.includes(id)) {
      await writeMakingRoom(pages, id, packPage(page));
      pageTexts.set(id, page);
    }
    ids.push(id);
  }
  return JSON.stringify({ _pages: ids });
}

async function dropUnlistedPages() {
  const ids = await pages.names();
  const names = [...new Set(ids.map(sliceOfPage))];
  const listed = (await currentRows(names)).flatMap((row, index) => pageIdsIn(names[index], row));
  for (const id of ids.filter((id) => !listed.includes(id))) {
    pageTexts.delete(id);
    await pages.remove(id);
  }
}

async function emptyJournal() {
  const journal = await readJournal();
  if (!journal) return;
  await rows.writeAll(Object.entries(journal));
  await rows.remove(JOURNAL);
}

/** Saves every `{ name, text }`, or rejects having saved none. */
export async function writeTexts(changes) {
  try {
    const journal = await readJournal();
    const next = { ...journal };
    for (const { name, text } of changes)
      next[name] = text.length > PAGE_LENGTH ? await writePages(name, text) : text;

    if (journal || changes.length > 1) await writeMakingRoom(rows, JOURNAL, JSON.stringify(next));
    else await writeMakingRoom(rows, ...Object.entries(next)[0]);
  } finally {
    // Tidying changes nothing that a launch would read, and the next save does what is left of it.
    for (const tidy of [dropUnlistedPages, emptyJournal]) await tidy().catch(() => {});
  }
}

/** Moves a row and its pages out of the app's way without destroying them. */
export async function setRowAside(name) {
  if (name !== JOURNAL) await emptyJournal();
  const time = Date.now();
  const move = async (area, key) => {
    await writeMakingRoom(setAside, `${key}:${time}`, await area.read(key));
    await area.remove(key);
  };
  for (const id of await pages.names()) if (sliceOfPage(id) === name) await move(pages, id);
  await move(rows, name);
}
