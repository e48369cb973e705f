import { newsSchema } from '@satlight/core/schemas/market';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { request } from '@/services/http';

import { newsPath, useNews } from './useNews';

const notIn = (stories) => (story) => !stories.some(({ id }) => id === story.id);

async function withNextPage({ path, items, nextCursor }) {
  const page = await request(`${path}&cursor=${nextCursor}`, { schema: newsSchema });
  return { ...page, items: [...items, ...page.items.filter(notIn(items))] };
}

/**
 * The stories under the chosen tags, a page at a time. Once a second page is added the list holds
 * still under the reader, and `hasNewer` says that `refresh` would bring new stories.
 */
export function useStoryList(initialTags) {
  const [tags, setTags] = useState(initialTags);
  const [paged, setPaged] = useState(null);
  const firstPage = useNews(tags);
  const nextPage = useMutation({ mutationFn: withNextPage, gcTime: 0 });
  const list = paged ?? firstPage.data;

  function backToFirstPage() {
    nextPage.reset();
    setPaged(null);
  }

  return {
    tags,
    firstPage,
    stories: list?.items,
    hasMore: Boolean(list?.nextCursor),
    hasNewer: Boolean(paged && firstPage.data?.items.some(notIn(paged.items))),
    pageError: nextPage.error,
    chooseTags(chosen) {
      backToFirstPage();
      setTags(chosen);
    },
    loadMore() {
      if (!list?.nextCursor || nextPage.isPending) return;
      nextPage.mutate({ ...list, path: newsPath(tags) }, { onSuccess: setPaged });
    },
    async refresh() {
      if ((await firstPage.refresh()).isSuccess) backToFirstPage();
    },
  };
}
