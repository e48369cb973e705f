import { z } from 'zod';

import { createSavedSlice } from '../savedSlice';

/** Apart from the settings, because none of this belongs in a backup file. */
export const accountSlice = createSavedSlice({
  name: 'account',
  holds: 'sign-in details',
  schema: z.object({
    signedInAs: z.string().nullable(),
    signedOutOf: z.array(z.string()).default([]),
    // After a wipe, the addresses whose accounts the user has yet to delete or keep.
    toDelete: z.array(z.string()).default([]),
    pushOn: z.boolean(),
    // Release 1.0 gave its token to the account alone, so alerts could not reach it.
    savedPushToken: z
      .object({ uid: z.string(), token: z.string(), forAlerts: z.boolean().optional() })
      .nullable(),
    expectsAlerts: z.boolean().default(false),
    // The newest inbox entries that have had their banner, and that have been read.
    alertsShownTo: z.string().nullable().default(null),
    alertsReadTo: z.string().nullable().default(null),
  }),
  initialState: {
    signedInAs: null,
    signedOutOf: [],
    toDelete: [],
    pushOn: false,
    savedPushToken: null,
    expectsAlerts: false,
    alertsShownTo: null,
    alertsReadTo: null,
  },
  reducers: {
    accountChanged: (state, { payload }) => ({ ...state, ...payload }),
    sessionLeft({ signedInAs, signedOutOf }) {
      if (signedInAs && !signedOutOf.includes(signedInAs)) signedOutOf.push(signedInAs);
    },
    offerClosed(state, { payload: address }) {
      state.toDelete = state.toDelete.filter((other) => other !== address);
    },
  },
  selectors: { selectAccount: (state) => state },
});

export const { accountChanged, offerClosed, sessionLeft } = accountSlice.actions;
export const { selectAccount } = accountSlice.selectors;
