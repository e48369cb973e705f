import { z } from 'zod';

import { planSchema } from '@/domain/plan/plan';

import { createSavedSlice } from '../savedSlice';

export const plansSlice = createSavedSlice({
  name: 'plans',
  schema: z.object({ items: z.array(planSchema) }),
  initialState: { items: [] },
  reducers: {
    plansChanged: (_state, { payload: items }) => ({ items }),
  },
});

export const { plansChanged } = plansSlice.actions;
export const selectPlans = (state) => state.plans.items;
