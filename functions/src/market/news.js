import { storyFilter } from '@satlight/core/news';
import { NEWS_TAGS } from '@satlight/core/schemas/market';
import { DAY_MS, MINUTE_MS } from '@satlight/core/time';

import { defineFeed, required } from '../cache/defineFeed.js';
import { derive, oncePerKey } from '../cache/derive.js';
import { now } from '../clock.js';
import { backgroundOf, termsIn } from '../content/terms.js';
import { isEnabled } from '../feeds/settings.js';
import { outlets } from '../feeds/sources/outlets.js';
import { notFound } from '../http/errors.js';
import { readNewsFile } from './content.js';
import {
  addToArchive,
  applyEdits,
  cardsOf,
  cursorOf,
  mostCovered,
  newestFirst,
  storiesOf,
} from './stories.js';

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

const toTerm = (topic) => ({ id: topic.id, title: topic.title, background: backgroundOf(topic) });

const withTerms = (card) => ({ ...card, terms: termsIn(card.title).map(toTerm) });

function pageOf({ inView, stamp }, { view, cursor, limit, ...wanted }) {
  const fits = storyFilter(wanted);
  const matching = inView(view).filter(
    (story) => (!cursor || cursorOf(story) < cursor) && fits(story),
  );
  const items = matching.slice(0, limit);
  return {
    items: view === 'stories' ? items : items.map(withTerms),
    nextCursor: matching.length > limit ? cursorOf(items.at(-1)) : null,
    ...stamp,
  };
}

const toList = derive((archive) => {
  const [saved, edits] = [archive?.value ?? [], readNewsFile()];
  const views = {
    stories: () => applyEdits(saved, edits),
    cards: () => cardsOf(saved, edits),
    top: () => mostCovered(inView('cards')),
  };
  const inView = oncePerKey((view) => views[view]());
  const { value, ...stamp } = archive ?? {
    at: newestFirst(inView('stories'))[0]?.publishedAt,
    refreshFailed: true,
  };
  const firstPage = oncePerKey((view, tags) =>
    pageOf({ inView, stamp }, { view, tags, limit: PAGE_STORIES }),
  );
  return stamp.at && { inView, firstPage, stamp };
});

const readList = async () => required(toList(await readArchive()), 'the news');

/** A page of a view's stories that have any of `tags` and match `q`, after the one at `cursor`. */
export async function getNews({
  view = 'stories',
  tags = [],
  q,
  cursor,
  limit = PAGE_STORIES,
} = {}) {
  const list = await readList();
  const wanted = NEWS_TAGS.filter((tag) => tags.includes(tag));
  const isUsual = !q && !cursor && limit === PAGE_STORIES;
  return isUsual
    ? list.firstPage(view, wanted)
    : pageOf(list, { view, tags: wanted, q, cursor, limit });
}

/** The newest stories, whatever is pinned, and each event only once. */
export const getHeadlines = async (count) =>
  newestFirst((await readList()).inView('cards'))
    .slice(0, count)
    .map(({ also, ...story }) => story);

export async function getStory(id) {
  const { inView } = await readList();
  const isWanted = (story) => story.id === id;
  const story =
    inView('stories').find(isWanted) ??
    inView('cards')
      .flatMap(({ also, ...front }) => [front, ...also])
      .find(isWanted);
  if (!story) throw notFound('story');
  return story;
}
