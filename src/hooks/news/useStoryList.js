import { storyFilter } from '@satlight/core/news';
import { storyCardsSchema } from '@satlight/core/schemas/market';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { useSelector } from 'react-redux';

import { frontPage } from '@/domain/news/frontPage';
import { request } from '@/services/http';
import { selectSavedStories } from '@/store/slices/savedStories';

import { newsPath, useNews } from './useNews';

const TYPING_PAUSE_MS = 300;

const notIn = (stories) => (story) => !stories.some(({ id }) => id === story.id);

async function withNextPage({ path, items, nextCursor }) {
  const page = await request(`${path}&cursor=${nextCursor}`, { schema: storyCardsSchema });
  return { ...page, path, items: [...items, ...page.items.filter(notIn(items))] };
}

function useAfterPause(text) {
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return settled;
}

/**
 * The stories that fit the `tags` and the `search`, a page at a time, or those of them that the
 * user saved. Until the server answers, the stories already on the phone are filtered instead.
 * Once a second page is added the list holds still, and `hasNewer` says that `refresh` has more.
 */
export function useStoryList({ tags, search, onlySaved }) {
  const q = useAfterPause(search?.trim() ?? '');
  const asked = onlySaved ? {} : { tags, q };
  const path = newsPath(asked);
  const firstPage = useNews(asked);
  const everything = useNews({});
  const saved = useSelector(selectSavedStories);

  const [pages, setPages] = useState(null);
  const nextPage = useMutation({ mutationFn: withNextPage, gcTime: 0 });
  const paged = pages?.path === path ? pages : null;
  const list = onlySaved ? undefined : (paged ?? firstPage.data);
  const onPhone = onlySaved ? saved : everything.data?.items;

  const entries = useMemo(() => {
    const stories = list?.items ?? onPhone?.filter(storyFilter({ tags, q })) ?? [];
    return frontPage(stories, { withLead: !onlySaved && !q });
  }, [list, onPhone, tags, q, onlySaved]);

  return {
    entries,
    firstPage,
    shown: list || onlySaved ? firstPage : everything,
    isPartial: !list && !onlySaved,
    hasMore: Boolean(list?.nextCursor),
    hasNewer: Boolean(list && paged && firstPage.data?.items.some(notIn(paged.items))),
    pageError: list && nextPage.variables?.path === path ? nextPage.error : null,
    loadMore() {
      if (!list?.nextCursor || nextPage.isPending) return;
      nextPage.mutate({ ...list, path }, { onSuccess: setPages });
    },
    async refresh() {
      if (!(await firstPage.refresh()).isSuccess) return;
      nextPage.reset();
      setPages(null);
    },
  };
}
