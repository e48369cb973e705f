import { parseTyped } from '@satlight/core/numbers';
import { z } from 'zod';

import { dayField } from '../ledger/tradeForm.js';
import { MAX_DAILY_USD, MIN_DAILY_USD, planSchema } from './plan.js';

/** `earliestStart` keeps a plan from taking over days that belong to the one that it replaces. */
export const planFormSchema = ({ mark, earliestStart = '', tooEarly }) =>
  z.object({
    dailyUsd: z
      .string()
      .transform((text) => parseTyped(text, mark)?.toNumber())
      .refine(
        (amount) => planSchema.shape.dailyUsd.safeParse(amount).success,
        `Enter a whole amount from $${MIN_DAILY_USD} to $${MAX_DAILY_USD}.`,
      ),
    startDate: dayField.refine((date) => date >= earliestStart, tooEarly),
  });
