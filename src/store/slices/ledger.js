import { z } from 'zod';

import { createSavedSlice } from '../savedSlice';

export const ledgerSlice = createSavedSlice({
  name: 'ledger',
  schema: z.object({}),
  initialState: {},
  reducers: {},
});
