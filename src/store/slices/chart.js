import { z } from 'zod';

import { createSavedSlice } from '../savedSlice';

export const chartSlice = createSavedSlice({
  name: 'chart',
  schema: z.object({}),
  initialState: {},
  reducers: {},
});
