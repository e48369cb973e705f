import { INTERVALS, RANGES } from '@satlight/core/candles';
import { z } from 'zod';

import { createSavedSlice } from '../savedSlice';

const schema = z.object({
  interval: z.enum(INTERVALS).default('1d'),
  range: z.enum(RANGES).default('1Y'),
  log: z.boolean().default(false),
  overlays: z.array(z.string()).default(['ema20', 'ema50', 'events']),
  comparison: z
    .object({ assets: z.array(z.string()), range: z.enum(RANGES) })
    .default({ assets: ['gold'], range: '1Y' }),
});

export const chartSlice = createSavedSlice({
  name: 'chart',
  holds: 'chart choices',
  schema,
  initialState: schema.parse({}),
  reducers: {
    chartChanged: (state, { payload }) => ({ ...state, ...payload }),
  },
});

export const { chartChanged } = chartSlice.actions;
export const selectChart = (state) => state.chart;
