import { CHANGES, firstState } from '@/domain/dashboards/changes';
import { recordsSchema, toRecords } from '@/domain/dashboards/records';

import { createSavedSlice } from '../savedSlice';

export const dashboardsSlice = createSavedSlice({
  name: 'dashboards',
  holds: 'dashboards',
  schema: recordsSchema,
  pack: toRecords,
  initialState: () => firstState(new Date().toISOString()),
  reducers: Object.fromEntries(
    Object.entries(CHANGES).map(([name, change]) => [
      name,
      (state, { payload }) => change(state, payload),
    ]),
  ),
});

export const dashboardActions = dashboardsSlice.actions;
export const selectDashboards = (state) => state.dashboards;
