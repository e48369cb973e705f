import { entitlementSchema } from '@satlight/core/schemas/account';
import { z } from 'zod';

import { createSavedSlice } from '../savedSlice';

const UNCHECKED = { premium: false, expiresAt: null, lastChecked: null };
const NO_PURCHASE = { followsStore: false, purchase: null };

export const entitlementSlice = createSavedSlice({
  name: 'entitlement',
  holds: 'Premium status',
  schema: entitlementSchema.extend({
    lastChecked: z.iso.datetime().nullable(),
    // Set by Subscribe or Restore. Until then the store is never asked what the user owns.
    followsStore: z.boolean().default(false),
    // The store's last word, and the account that its receipt was handed in for.
    purchase: entitlementSchema
      .extend({ receipt: z.string(), handedInFor: z.string().nullable() })
      .nullable()
      .default(null),
  }),
  initialState: { ...UNCHECKED, ...NO_PURCHASE },
  reducers: {
    entitlementChecked: (state, { payload }) => ({ ...state, ...payload }),
    /** Premium that came with the account goes with it. What this device bought stays. */
    accountLeft: (state) => (state.purchase?.premium ? state : { ...state, ...UNCHECKED }),
    storeFollowed(state, { payload: followsStore }) {
      state.followsStore = followsStore;
    },
    purchaseSaved(state, { payload: purchase }) {
      state.followsStore = true;
      state.purchase = { ...purchase, handedInFor: null };
    },
    receiptHandedIn(state, { payload: { receipt, uid } }) {
      if (state.purchase?.receipt === receipt) state.purchase.handedInFor = uid;
    },
    receiptRefused(state, { payload: receipt }) {
      if (state.purchase?.receipt === receipt) Object.assign(state, NO_PURCHASE);
    },
  },
  selectors: { selectEntitlement: (state) => state },
});

export const {
  entitlementChecked,
  accountLeft,
  storeFollowed,
  purchaseSaved,
  receiptHandedIn,
  receiptRefused,
} = entitlementSlice.actions;
export const { selectEntitlement } = entitlementSlice.selectors;
