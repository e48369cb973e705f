import { z } from 'zod';

export const CODE_LENGTH = 6;
export const CODE_MINUTES = 10;
export const REPORT_SLOTS = 20;

export const DEVICE_HEADER = 'Device-Key';
export const DEVICE_KEPT_DAYS = 365;

const MAX_RECEIPT_CHARACTERS = 100_000;

export const entitlementSchema = z.object({
  premium: z.boolean(),
  expiresAt: z.iso.datetime().nullable(),
});

export const handInSchema = z.object({ receipt: z.string().min(1).max(MAX_RECEIPT_CHARACTERS) });

const emailAddress = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, 'That address is too long.')
  .pipe(z.email('Enter an email address, such as name@example.com.'));

const phoneNumber = z
  .string()
  // A number copied from a phone's contacts comes with unseen direction marks and odd hyphens.
  .transform((text) =>
    text
      .normalize('NFKC')
      .replace(/\(0\)|[\s().\u200b-\u202e-]/g, '')
      .replace(/^00/, '+'),
  )
  .pipe(z.e164('Enter the number with its country code, such as +44 7700 900123.'));

export const recipientSchema = z.discriminatedUnion('channel', [
  z.object({ channel: z.literal('mail'), to: emailAddress }),
  z.object({ channel: z.literal('sms'), to: phoneNumber }),
]);

export const codeSchema = z.object({
  code: z.string().regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), `Enter all ${CODE_LENGTH} digits.`),
});

export const signInTokenSchema = z.object({ token: z.string() });

// Firestore can search for no longer value.
const pushToken = z.string().regex(/^[ -~]{1,1500}$/, 'That is not a push token.');

export const pushTokenSchema = z.object({
  token: pushToken.nullable(),
  previous: pushToken.optional(),
});

export const deviceKeySchema = z.object({ deviceKey: z.string() });

/** What this server's operator has set up. */
export const accountOptionsSchema = z.object({
  signInChannels: z.array(z.enum(['mail', 'sms'])),
  verifiesReceipts: z.boolean(),
});
