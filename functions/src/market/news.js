import { NEWS_TAGS } from '@satlight/core/schemas/market';
import { DAY_MS, MINUTE_MS } from '@satlight/core/time';

import { defineFeed, required } from '../cache/defineFeed.js';
import { derive, oncePerKey } from '../cache/derive.js';
import { now } from '../clock.js';
import { isEnabled } from '../feeds/settings.js';
import { outlets } from '../feeds/sources/outlets.js';
import { notFound } from '../http/errors.js';
import { readNewsFile } from './content.js';
import { addToArchive, applyEdits, cursorOf, storiesOf } from './stories.js';

const PAGE_STORIES = 30;
const SAVED_PAGE_MS = 3 * DAY_MS;

const readArchive = defineFeed({
  key: 'news',
  periodMs: 15 * MINUTE_MS,
  pageOf: ({ publishedAt }) => Math.floor(Date.parse(publishedAt) / SAVED_PAGE_MS),
  async refresh(ask, { saved = [] }) {
    // An operator may list no outlet and publish the editors' stories alone.
    const answers = outlets.some(isEnabled) ? await ask.all(outlets, 'stories') : [];
    return addToArchive(
      saved,
      answers.flatMap((answer) => storiesOf(answer, now())),
    );
  },
});

const newestFirst = (stories) =>
  [...stories].sort((a, b) => b.publishedAt.localeCompare(a.publishedAt));

function pageOf({ stories, stamp }, tags, limit, cursor) {
  const matching = stories.filter(
    (story) =>
      (tags.length === 0 || story.tags.some((tag) => tags.includes(tag))) &&
      (!cursor || cursorOf(story) < cursor),
  );
  const items = matching.slice(0, limit);
  return { items, nextCursor: matching.length > limit ? cursorOf(items.at(-1)) : null, ...stamp };
}

const toList = derive((archive) => {
  const stories = applyEdits(archive?.value ?? [], readNewsFile());
  const newest = newestFirst(stories);
  const { value, ...stamp } = archive ?? { at: newest[0]?.publishedAt, refreshFailed: true };
  const firstPage = oncePerKey((tags) => pageOf({ stories, stamp }, tags, PAGE_STORIES));
  return stamp.at && { stories, newest, firstPage, stamp };
});

const readList = async () => required(toList(await readArchive()), 'the news');

/** A page of the stories that have any of `tags`, after the one that `cursor` names. */
export async function getNews({ tags = [], cursor, limit = PAGE_STORIES } = {}) {
  const list = await readList();
  const wanted = NEWS_TAGS.filter((tag) => tags.includes(tag));
  const isUsual = !cursor && limit === PAGE_STORIES;
  return isUsual ? list.firstPage(wanted) : pageOf(list, wanted, limit, cursor);
}

/** The newest stories, whatever is pinned. */
export const getHeadlines = async (count) => (await readList()).newest.slice(0, count);

export async function getStory(id) {
  const story = (await readList()).stories.find((candidate) => candidate.id === id);
  if (!story) throw notFound('story');
  return story;
}
