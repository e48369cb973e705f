import { z } from 'zod';

import { createSavedSlice } from '../savedSlice';

/** Apart from the settings, because none of this belongs in a backup file. */
export const accountSlice = createSavedSlice({
  name: 'account',
  schema: z.object({
    signedInAs: z.string().nullable(),
    pushOn: z.boolean(),
    savedPushToken: z.object({ uid: z.string(), token: z.string() }).nullable(),
  }),
  initialState: { signedInAs: null, pushOn: false, savedPushToken: null },
  reducers: { accountChanged: (state, { payload }) => ({ ...state, ...payload }) },
  selectors: { selectAccount: (state) => state },
});

export const { accountChanged } = accountSlice.actions;
export const { selectAccount } = accountSlice.selectors;
