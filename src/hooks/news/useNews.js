import { NEWS_TAGS, storyCardsSchema, storySchema } from '@satlight/core/schemas/market';
import { HOUR_MS, MINUTE_MS } from '@satlight/core/time';
import { useDispatch, useSelector } from 'react-redux';

import { selectReadIds } from '@/store/slices/news';
import { selectIsSaved, storySaved, storyUnsaved } from '@/store/slices/savedStories';

import { useResource } from '../useResource';
import { useToast } from '../useToast';

const CARDS = { schema: storyCardsSchema, pollMs: 5 * MINUTE_MS, oldAfterMs: HOUR_MS };

/** The tags go in a fixed order, so that the same choice shares one request and one saved reply. */
export function newsPath({ tags = [], q }) {
  const path = `news?view=cards&tags=${NEWS_TAGS.filter((tag) => tags.includes(tag))}`;
  return q ? `${path}&${new URLSearchParams({ q })}` : path;
}

/** The first page of the stories that have any of `tags` and match `q`. No search is saved. */
export const useNews = ({ tags, q }) => useResource(newsPath({ tags, q }), { ...CARDS, save: !q });

/** Enough stories to pick the most covered since any moment. */
export const useTopStories = () => useResource('news?view=top', CARDS);

export const storyRequest = (id) => [
  `news/${encodeURIComponent(id)}`,
  { schema: storySchema, freshMs: Infinity },
];

export const useStory = (id) => useResource(...storyRequest(id));

export const useIsRead = (id) => useSelector((state) => selectReadIds(state).has(id));

export function useSavedStory(story) {
  const dispatch = useDispatch();
  const showToast = useToast();
  const isSaved = useSelector((state) => selectIsSaved(state, story));
  const save = () => dispatch(storySaved(story));

  function remove() {
    dispatch(storyUnsaved(story));
    showToast({ message: 'Removed from saved stories.', action: { title: 'Undo', onPress: save } });
  }

  return { isSaved, toggle: isSaved ? remove : save };
}
