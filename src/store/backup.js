import { z } from 'zod';

import { backend } from '@/services/backend';

import { dashboardsSlice } from './slices/dashboards';
import { ledgerSlice } from './slices/ledger';
import { plansSlice } from './slices/plans';
import { progressSlice } from './slices/progress';
import { settingsSlice } from './slices/settings';

const FORMAT = 'satlight-backup';
const VERSION = 1;

// The entitlement is not among them, so no file can grant premium.
const SLICES = [ledgerSlice, plansSlice, dashboardsSlice, progressSlice, settingsSlice];

const fileSchema = z.object({
  format: z.literal(FORMAT),
  version: z.int(),
  createdAt: z.iso.datetime(),
  dataSpace: z.enum(['live', 'demo']),
  parts: z.record(z.string(), z.object({ version: z.int(), data: z.unknown() })),
});

const mapSlices = (valueOf) =>
  Object.fromEntries(SLICES.map((slice) => [slice.name, valueOf(slice)]));

export const selectBackedUp = (state) => mapSlices(({ name }) => state[name]);

export function writeBackup(state, createdAt) {
  const anonymous = { ...state, settings: { ...state.settings, userId: null } };
  const parts = mapSlices(({ name, version, pack }) => ({ version, data: pack(anonymous[name]) }));
  return JSON.stringify({
    format: FORMAT,
    version: VERSION,
    createdAt,
    dataSpace: backend.dataSpace,
    parts,
  });
}

/** Checks a whole backup. Gives `{ createdAt, states }` to put in place of `state`, or `{ problem }`. */
export function readBackup(text, state) {
  try {
    const { version, createdAt, dataSpace, parts } = fileSchema.parse(JSON.parse(text));
    if (version > VERSION || SLICES.some((slice) => parts[slice.name]?.version > slice.version)) {
      return { problem: 'This backup is from a newer Satlight. Update the app, then restore it.' };
    }
    if (dataSpace === 'demo' && backend.dataSpace !== 'demo') {
      return { problem: 'This backup was made with demo data, whose prices are invented.' };
    }

    const states = mapSlices(({ name, unpack }) => unpack(parts[name].data, parts[name].version));
    const { userId, onboarded } = state.settings;
    return {
      createdAt,
      states: {
        ...states,
        settings: { ...states.settings, userId, onboarded, lastBackupAt: createdAt },
      },
    };
  } catch {
    return { problem: 'This file isn’t a Satlight backup, or it is damaged.' };
  }
}
