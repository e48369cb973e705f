import { storyCardSchema } from '@satlight/core/schemas/market';
import { z } from 'zod';

import { createSavedSlice } from '../savedSlice';

const idsOf = (card) => [card, ...card.also].map(({ id }) => id);

/** A card's front can change, as when an editor pins another outlet's report of it. */
const isSameStory = (a, b) => idsOf(a).some((id) => idsOf(b).includes(id));

/** Whole cards, newest first, so that they outlast the server's archive. */
export const savedStoriesSlice = createSavedSlice({
  name: 'savedStories',
  holds: 'saved stories',
  schema: z.object({ items: z.array(storyCardSchema) }),
  initialState: { items: [] },
  reducers: {
    storySaved: ({ items }, { payload: card }) => ({
      items: [...items.filter((item) => !isSameStory(item, card)), { ...card, pinned: false }].sort(
        (a, b) => b.publishedAt.localeCompare(a.publishedAt),
      ),
    }),
    storyUnsaved: ({ items }, { payload: card }) => ({
      items: items.filter((item) => !isSameStory(item, card)),
    }),
  },
  selectors: {
    selectSavedStories: ({ items }) => items,
    selectIsSaved: ({ items }, card) => items.some((item) => isSameStory(item, card)),
  },
});

export const { storySaved, storyUnsaved } = savedStoriesSlice.actions;
export const { selectSavedStories, selectIsSaved } = savedStoriesSlice.selectors;
