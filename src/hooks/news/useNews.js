import { NEWS_TAGS, newsSchema, storySchema } from '@satlight/core/schemas/market';
import { HOUR_MS, MINUTE_MS } from '@satlight/core/time';
import { useSelector } from 'react-redux';

import { selectReadIds } from '@/store/slices/news';

import { useResource } from '../useResource';

/** The tags go in a fixed order, so that the same choice shares one request and one saved reply. */
export const newsPath = (tags) => `news?tags=${NEWS_TAGS.filter((tag) => tags.includes(tag))}`;

/** The first page of the stories that have any of `tags`, or of all stories. */
export const useNews = (tags = [], options) =>
  useResource(newsPath(tags), {
    schema: newsSchema,
    pollMs: 5 * MINUTE_MS,
    oldAfterMs: HOUR_MS,
    ...options,
  });

export const storyRequest = (id) => [
  `news/${encodeURIComponent(id)}`,
  { schema: storySchema, freshMs: Infinity },
];

export const useStory = (id) => useResource(...storyRequest(id));

export const useIsRead = (id) => useSelector((state) => selectReadIds(state).has(id));
