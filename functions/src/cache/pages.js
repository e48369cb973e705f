import { hash } from 'node:crypto';

import { db } from '../firebase.js';

// A feed's value is saved as pages of JSON text, since a document holds 1 MiB and no nested array.
// The feed's own document lists them as `{ id, hash }`, so only changed pages are read or written.

const pageRef = (key, id) => db().collection('feedPages').doc(`${key}:${id}`);
const findSame = (pages, page) =>
  pages.find(({ id, hash }) => id === page.id && hash === page.hash);

function split(value, pageOf) {
  if (!pageOf) return [[0, value]];
  const groups = new Map();
  for (const item of value) {
    const id = pageOf(item);
    if (!groups.has(id)) groups.set(id, []);
    groups.get(id).push(item);
  }
  return [...groups];
}

export const toPages = (value, pageOf) =>
  split(value, pageOf).map(([id, content]) => ({
    id,
    hash: hash('sha1', JSON.stringify(content), 'base64url'),
    content,
  }));

export const fromPages = (pages, pageOf) =>
  pageOf ? pages.flatMap(({ content }) => content) : pages[0].content;

/** The listed pages with their content. Those that are not among `held` are fetched in parallel. */
export function readPages(key, listed, held) {
  return Promise.all(
    listed.map(async (page) => {
      const same = findSame(held, page);
      if (same) return same;
      // A refresh may have just dropped this page from the old end of a list.
      const { json = '[]', hash } = (await pageRef(key, page.id).get()).data() ?? {};
      return { id: page.id, hash, content: JSON.parse(json) };
    }),
  );
}

/** Adds to a batch the writes that turn the `held` pages into `pages`. */
export function writePages(batch, key, pages, held) {
  for (const { id, hash, content } of pages.filter((page) => !findSame(held, page))) {
    batch.set(pageRef(key, id), { hash, json: JSON.stringify(content) });
  }
  for (const { id } of held.filter((old) => !pages.some((page) => page.id === old.id))) {
    batch.delete(pageRef(key, id));
  }
}
