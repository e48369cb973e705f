import { z } from 'zod';

import { METHODS, YEAR_STARTS } from '@/domain/gains/report';

import { createSavedSlice } from '../savedSlice';

const MAPPINGS_KEPT = 20;

/** What the portfolio's screens remember: the gains report's choices, and spreadsheets' columns. */
export const portfolioSlice = createSavedSlice({
  name: 'portfolio',
  holds: 'gains and import choices',
  schema: z.object({
    gains: z.object({
      method: z.enum(METHODS),
      perPlace: z.boolean(),
      yearStart: z.enum(YEAR_STARTS),
      // Null follows the display currency.
      currency: z.string().length(3).nullable(),
    }),
    mappings: z.array(
      z.object({
        key: z.string(),
        roles: z.array(z.string()),
        words: z.record(z.string(), z.string()),
      }),
    ),
  }),
  initialState: {
    gains: { method: 'average', perPlace: false, yearStart: '01-01', currency: null },
    mappings: [],
  },
  reducers: {
    gainsChosen(state, { payload }) {
      Object.assign(state.gains, payload);
    },
    columnsMapped(state, { payload }) {
      const others = state.mappings.filter(({ key }) => key !== payload.key);
      state.mappings = [payload, ...others].slice(0, MAPPINGS_KEPT);
    },
  },
});

export const { gainsChosen, columnsMapped } = portfolioSlice.actions;
export const selectGainsChoices = (state) => state.portfolio.gains;
export const selectMappings = (state) => state.portfolio.mappings;
