import { z } from 'zod';

import { createSavedSlice } from '../savedSlice';

export const chatSlice = createSavedSlice({
  name: 'chat',
  schema: z.object({}),
  initialState: {},
  reducers: {},
});
