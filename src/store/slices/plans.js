import { z } from 'zod';

import { planSchema } from '@/domain/plan/plan';

import { createSavedSlice } from '../savedSlice';
import { saveNow } from '../saving';

export const plansSlice = createSavedSlice({
  name: 'plans',
  holds: 'plans',
  version: 2,
  migrations: {
    2: ({ items }) => ({
      items: items.map((plan) => ({
        amount: plan.dailyUsd,
        currency: 'USD',
        every: 'day',
        ...plan,
      })),
      remindAt: null,
    }),
  },
  schema: z.object({ items: z.array(planSchema), remindAt: z.iso.time().nullable() }),
  initialState: { items: [], remindAt: null },
  reducers: {
    plansChanged: (state, { payload: items }) => ({ ...state, items }),
    planReminderSet: (state, { payload: remindAt }) => ({ ...state, remindAt }),
  },
});

export const { plansChanged, planReminderSet } = plansSlice.actions;
export const selectPlans = (state) => state.plans.items;
export const selectPlanReminder = (state) => state.plans.remindAt;

/** Applies `update(plans)`, and resolves with whether the change is saved. */
export const changePlans = (update) => (dispatch, getState) => {
  dispatch(plansChanged(update(selectPlans(getState()))));
  return dispatch(saveNow());
};
