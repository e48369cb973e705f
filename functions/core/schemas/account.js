import { z } from 'zod';

export const entitlementSchema = z.object({
  premium: z.boolean(),
  expiresAt: z.iso.datetime().nullable(),
});
