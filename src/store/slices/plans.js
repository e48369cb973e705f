import { z } from 'zod';

import { createSavedSlice } from '../savedSlice';

export const plansSlice = createSavedSlice({
  name: 'plans',
  schema: z.object({}),
  initialState: {},
  reducers: {},
});
