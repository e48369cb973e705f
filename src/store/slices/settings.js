import { LEVELS } from '@satlight/core/levels';
import { z } from 'zod';

import { createSavedSlice } from '../savedSlice';

export const settingsSlice = createSavedSlice({
  name: 'settings',
  holds: 'settings',
  schema: z.object({
    level: z.enum(LEVELS),
    currency: z.string().regex(/^[A-Z]{3}$/),
    theme: z.enum(['system', 'light', 'dark']),
    userId: z.string().nullable(),
    onboarded: z.boolean(),
    amountsHidden: z.boolean().default(false),
    lastBackupAt: z.iso.datetime().nullable().default(null),
  }),
  initialState: {
    level: 'beginner',
    currency: 'USD',
    theme: 'system',
    userId: null,
    onboarded: false,
    amountsHidden: false,
    lastBackupAt: null,
  },
  reducers: {
    settingsChanged: (state, { payload }) => ({ ...state, ...payload }),
  },
});

export const { settingsChanged } = settingsSlice.actions;
export const selectSettings = (state) => state.settings;
