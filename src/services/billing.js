import { entitlementSchema, handInSchema } from '@satlight/core/schemas/account';
import { z } from 'zod';

import { billingAdapter } from './billingAdapter';
import { RequestError, withTimeout } from './requestError';

const plansSchema = z.array(
  z.object({
    id: z.string(),
    title: z.string(),
    price: z.number().positive(),
    currency: z.string().length(3),
    months: z.int().positive(),
  }),
);

const purchaseSchema = z.discriminatedUnion('premium', [
  entitlementSchema.extend({ premium: z.literal(false) }),
  entitlementSchema.extend({ premium: z.literal(true), ...handInSchema.shape }),
]);

async function ask(method, schema) {
  try {
    return schema.parse(await withTimeout(billingAdapter[method]()));
  } catch {
    throw new RequestError({ message: 'The store couldn’t be reached. Try again shortly.' });
  }
}

/** The build's Billing adapter with its replies checked, or null if it has none. */
export const billing = billingAdapter && {
  notice: billingAdapter.notice,
  manageUrl: billingAdapter.manageUrl,
  getPlans: () => ask('getPlans', plansSchema),
  getEntitlement: () => ask('getEntitlement', entitlementSchema),
  restore: () => ask('restore', purchaseSchema),
  // No time-out: the user may take minutes over the store's own sheet.
  purchase: async (planId) => purchaseSchema.parse(await billingAdapter.purchase(planId)),
};
