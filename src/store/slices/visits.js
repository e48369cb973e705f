import { z } from 'zod';

import { afterLook } from '@/domain/brief/span';

import { createSavedSlice } from '../savedSlice';

const look = z.object({ at: z.number(), priceUsd: z.number().positive() }).nullable();

/** The `latest` price that the user saw, and the last one of their `previous` visit. */
export const visitsSlice = createSavedSlice({
  name: 'visits',
  holds: 'last visit’s price',
  schema: z.object({ latest: look, previous: look }),
  initialState: { latest: null, previous: null },
  reducers: { priceSeen: (visits, { payload }) => afterLook(visits, payload) },
});

export const { priceSeen } = visitsSlice.actions;
export const selectVisits = (state) => state.visits;
