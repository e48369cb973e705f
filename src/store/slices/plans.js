import { z } from 'zod';

import { planSchema } from '@/domain/plan/plan';

import { createSavedSlice } from '../savedSlice';
import { saveNow } from '../saving';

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

/** Applies `update(plans)`, and resolves with whether the change is saved. */
export const changePlans = (update) => (dispatch, getState) => {
  dispatch(plansChanged(update(selectPlans(getState()))));
  return dispatch(saveNow());
};
