import { z } from 'zod';

import { drawingSchema } from '@/domain/chart/ownMarks';

import { createSavedSlice } from '../savedSlice';

const without = (items, id) => items.filter((drawing) => drawing.id !== id);

/** The levels and trend lines that the user has drawn on the chart. */
export const drawingsSlice = createSavedSlice({
  name: 'drawings',
  holds: 'chart lines',
  schema: z.object({ items: z.array(drawingSchema) }),
  initialState: { items: [] },
  reducers: {
    drawingSaved: ({ items }, { payload }) => ({ items: [...without(items, payload.id), payload] }),
    drawingDeleted: ({ items }, { payload: id }) => ({ items: without(items, id) }),
  },
});

export const { drawingSaved, drawingDeleted } = drawingsSlice.actions;
export const selectDrawings = (state) => state.drawings.items;
