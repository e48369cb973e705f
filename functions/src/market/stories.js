import { BRIEF_STORIES } from '@satlight/core/news';
import { DAY_MS, isoTime } from '@satlight/core/time';
import { hash } from 'node:crypto';

import { groupByEvent } from './coverage.js';
import { isAboutBitcoin, tagsOf } from './newsTags.js';

const ARCHIVE_SIZE = 2000;
const SAME_HEADLINE_MS = 2 * DAY_MS;
// The white paper's date. A story from before it is misdated.
const EARLIEST_NEWS = '2008-10-31';

const idOf = (url) => hash('sha1', url).slice(0, 16);
const headlineOf = ({ title }) => title.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');
const headlineAtOutlet = (story) => `${story.source} ${headlineOf(story)}`;

/** A story's place in the list, as text that sorts: pinned stories highest, then the newest. */
export const cursorOf = ({ pinned, publishedAt, id }) => `${pinned ? 1 : 0}_${publishedAt}_${id}`;

const inListOrder = (a, b) => (cursorOf(a) < cursorOf(b) ? 1 : -1);

/** Keeps the first of stories with one link, or with one headline at about the same time. */
function withoutRepeats(stories, keyOf) {
  const ids = new Set();
  const headlines = new Map();
  return stories.filter((story) => {
    const time = Date.parse(story.publishedAt);
    const times = headlines.get(keyOf(story)) ?? [];
    if (ids.has(story.id) || times.some((seen) => Math.abs(seen - time) < SAME_HEADLINE_MS))
      return false;
    ids.add(story.id);
    headlines.set(keyOf(story), [...times, time]);
    return true;
  });
}

/** The Bitcoin stories in one outlet's feed. None may be dated after it was fetched. */
export function storiesOf({ source, value: { outlet, items } }, nowMs) {
  return items
    .filter((item) => source.bitcoinOnly || isAboutBitcoin(item))
    .map((item) => ({
      id: idOf(item.url),
      title: item.title,
      source: outlet,
      url: item.url,
      publishedAt: isoTime(Math.min(Date.parse(item.publishedAt), nowMs)),
      tags: tagsOf(item),
    }));
}

/** A story that is already saved keeps its place, and takes any correction to its headline. */
export function addToArchive(archive, fetched) {
  const titles = new Map(fetched.map(({ id, title }) => [id, title]));
  const corrected = archive.map((story) => ({
    ...story,
    title: titles.get(story.id) ?? story.title,
  }));
  const dated = [...corrected, ...fetched].filter(
    ({ publishedAt }) => publishedAt >= EARLIEST_NEWS,
  );
  return withoutRepeats(dated, headlineAtOutlet).sort(inListOrder).slice(0, ARCHIVE_SIZE);
}

/** The list that readers see: the archive with the editors' additions, pins and removals. */
export function applyEdits(archive, { add, pin, hide }, keyOf = headlineOf) {
  const added = add.map((story) => ({ id: idOf(story.url), ...story }));
  return withoutRepeats([...added, ...archive.toReversed()], keyOf)
    .filter(({ url }) => !hide.includes(url))
    .map((story) => ({ ...story, pinned: pin.includes(story.url) }))
    .sort(inListOrder);
}

export const newestFirst = (stories) =>
  stories.toSorted((a, b) => b.publishedAt.localeCompare(a.publishedAt));

/** The first report fronts a card, unless another is pinned, so that a card keeps its place. */
function toCard(group) {
  const front = group.find(({ pinned }) => pinned) ?? group[0];
  return {
    ...front,
    tags: [...new Set([front, ...group].flatMap(({ tags }) => tags))],
    also: group.filter((story) => story !== front),
  };
}

/** The same list with one card for each event, and the other outlets' stories under `also`. */
export const cardsOf = (archive, edits) =>
  groupByEvent(applyEdits(archive, edits, headlineAtOutlet))
    .map(toCard)
    .sort(inListOrder);

/**
 * Every card that is among the most covered since some moment. They are few, so one reply serves
 * everybody's brief, and no request says when its reader last looked.
 */
export function mostCovered(cards) {
  const kept = [];
  for (const card of newestFirst(cards)) {
    const ahead = kept.filter(({ also }) => also.length >= card.also.length);
    if (ahead.length < BRIEF_STORIES) kept.push(card);
  }
  return kept.sort(inListOrder);
}
