import { z } from 'zod';

import { createSavedSlice } from '../savedSlice';

export const progressSlice = createSavedSlice({
  name: 'progress',
  schema: z.object({}),
  initialState: {},
  reducers: {},
});
