import { z } from 'zod';

import { defineSettings } from '../settings.js';

const count = z.coerce.number().int().nonnegative();
const seconds = z.coerce.number().positive();

export const modelSettings = defineSettings({
  MODEL_URL: z.url({ protocol: /^https?$/ }).optional(),
  MODEL_NAME: z.string().optional(),
  MODEL_API_KEY: z.string().optional(),
  MODEL_TEMPERATURE: z.coerce.number().optional(),
  MODEL_MAX_TOKENS: count.min(1).default(1024),
  MODEL_IDLE_SECONDS: seconds.default(30),
  // The function is stopped at 120 seconds, and a failed message must be refunded before then.
  MODEL_DEADLINE_SECONDS: seconds.max(100).default(90),
  ASSISTANT_DAILY_PER_ADDRESS: count.default(200),
  ASSISTANT_DAILY_TOTAL: count.default(5000),
  ASSISTANT_MINUTE_PER_ACCOUNT: count.min(1).default(120),
  ASSISTANT_MINUTE_PER_ADDRESS: count.min(1).default(300),
});

export const engineName = () => (modelSettings().MODEL_URL ? 'model' : 'builtin');
