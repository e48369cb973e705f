import { z } from 'zod';

import { createSavedSlice } from '../savedSlice';

export const dashboardsSlice = createSavedSlice({
  name: 'dashboards',
  schema: z.object({}),
  initialState: {},
  reducers: {},
});
