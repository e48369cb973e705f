import { createSelector } from '@reduxjs/toolkit';
import { z } from 'zod';

import { createSavedSlice } from '../savedSlice';

// As many stories as the server keeps.
const MAX_READ_MARKS = 2000;

const schema = z.object({ read: z.array(z.string()).default([]) });

export const newsSlice = createSavedSlice({
  name: 'news',
  holds: 'list of stories read',
  schema,
  initialState: schema.parse({}),
  reducers: {
    storyRead(state, { payload: id }) {
      if (!state.read.includes(id)) state.read = [...state.read, id].slice(-MAX_READ_MARKS);
    },
  },
});

export const { storyRead } = newsSlice.actions;

export const selectReadIds = createSelector([(state) => state.news.read], (ids) => new Set(ids));
