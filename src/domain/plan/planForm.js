import { parseTyped } from '@satlight/core/numbers';
import { z } from 'zod';

import { dayField } from '../ledger/tradeForm.js';
import { DAYS_IN, MAX_DAILY_USD, MIN_DAILY_USD, planSchema } from './plan.js';

const perDailyDollar = ({ currency, every }, rateOf) => rateOf(currency) * DAYS_IN[every];

/** The least and the most that are worth $1 to $99 a day. Null while the rate is not known. */
export function amountRange(terms, rateOf) {
  const factor = perDailyDollar(terms, rateOf);
  return factor ? [Math.ceil(MIN_DAILY_USD * factor), Math.floor(MAX_DAILY_USD * factor)] : null;
}

/**
 * `earliestStart` keeps a plan from taking over days that belong to the one that it replaces.
 * `money(amount, currency)` writes an amount for a message.
 */
export const planFormSchema = ({ mark, rateOf, money, earliestStart = '', tooEarly }) =>
  planSchema
    .pick({ currency: true, every: true })
    .extend({
      amount: z.string().transform((text) => parseTyped(text, mark)?.toNumber()),
      startDate: dayField.refine((date) => date >= earliestStart, tooEarly),
    })
    .superRefine(({ amount, ...terms }, context) => {
      const [least, most] = amountRange(terms, rateOf) ?? [];
      if (Number.isInteger(amount) && amount >= least && amount <= most) return;
      const { currency } = terms;
      context.addIssue({
        path: ['amount'],
        message: least
          ? `Enter a whole amount from ${money(least, currency)} to ${money(most, currency)}.`
          : `There is no ${currency} rate yet. Go online, or plan in US dollars.`,
      });
    })
    .transform((plan) => ({
      ...plan,
      dailyUsd: Math.round(plan.amount / perDailyDollar(plan, rateOf)),
    }));
