import { z } from 'zod';

const IN_APP_PATH = /^\/([\w-]+(\/[\w-]+)*)?$/;

/** A message can open a screen of the app and nothing else. Any other target is dropped. */
export const pushMessageSchema = z.object({
  id: z.string().optional().catch(undefined),
  title: z.string().min(1),
  body: z.string().nullish(),
  screen: z.string().regex(IN_APP_PATH).optional().catch(undefined),
});
