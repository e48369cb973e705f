import { z } from 'zod';

import { createSavedSlice } from '../savedSlice';

export const newsSlice = createSavedSlice({
  name: 'news',
  schema: z.object({}),
  initialState: {},
  reducers: {},
});
