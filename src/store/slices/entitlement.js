import { entitlementSchema } from '@satlight/core/schemas/account';
import { z } from 'zod';

import { createSavedSlice } from '../savedSlice';

export const entitlementSlice = createSavedSlice({
  name: 'entitlement',
  schema: entitlementSchema.extend({ lastChecked: z.iso.datetime().nullable() }),
  initialState: { premium: false, expiresAt: null, lastChecked: null },
  reducers: {},
  selectors: { selectEntitlement: (state) => state },
});

export const { selectEntitlement } = entitlementSlice.selectors;
