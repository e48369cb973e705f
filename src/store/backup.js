import { z } from 'zod';

import { BACKUP_FORMAT, DAMAGED, TOO_NEW } from '@/domain/saved/backupFile';
import { backend } from '@/services/backend';

import { dashboardsSlice } from './slices/dashboards';
import { drawingsSlice } from './slices/drawings';
import { ledgerSlice } from './slices/ledger';
import { plansSlice } from './slices/plans';
import { portfolioSlice } from './slices/portfolio';
import { progressSlice } from './slices/progress';
import { savedStoriesSlice } from './slices/savedStories';
import { settingsSlice } from './slices/settings';
import { nothingSince } from './slices/sinceBackup';

const VERSION = 1;

// Files from 1.0 lack these, and restoring one leaves them as they are.
const LATER_SLICES = [savedStoriesSlice, drawingsSlice, portfolioSlice];

// The entitlement is not among them, so no file can grant premium.
const SLICES = [
  ledgerSlice,
  plansSlice,
  dashboardsSlice,
  progressSlice,
  settingsSlice,
  ...LATER_SLICES,
];

const fileSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.int(),
  createdAt: z.iso.datetime(),
  dataSpace: z.enum(['live', 'demo']),
  parts: z.record(z.string(), z.object({ version: z.int(), data: z.unknown() })),
});

const mapSlices = (valueOf) =>
  Object.fromEntries(SLICES.map((slice) => [slice.name, valueOf(slice)]));

/** The states that record that `ledger` and `settings` are in a backup made at `createdAt`. */
export const recordOfBackup = ({ ledger, settings }, createdAt) => ({
  settings: { ...settings, lastBackupAt: createdAt },
  sinceBackup: nothingSince(ledger),
});

export function writeBackup(state, createdAt) {
  const anonymous = { ...state, settings: { ...state.settings, userId: null } };
  const parts = mapSlices(({ name, version, pack }) => ({ version, data: pack(anonymous[name]) }));
  return JSON.stringify({
    format: BACKUP_FORMAT,
    version: VERSION,
    createdAt,
    dataSpace: backend.dataSpace,
    parts,
  });
}

/** Checks a whole backup. Gives `{ createdAt, states }` to put in place of `state`, or `{ problem }`. */
export function readBackup(text, state) {
  try {
    const { version, createdAt, dataSpace, parts } = fileSchema.parse(JSON.parse(text.trim()));
    if (version > VERSION || SLICES.some((slice) => parts[slice.name]?.version > slice.version)) {
      return { problem: TOO_NEW };
    }
    if (dataSpace === 'demo' && backend.dataSpace !== 'demo') {
      return { problem: 'This backup was made with demo data, whose prices are invented.' };
    }

    const states = mapSlices((slice) => {
      const part = parts[slice.name];
      if (!part && LATER_SLICES.includes(slice)) return state[slice.name];
      return slice.unpack(part.data, part.version);
    });
    states.settings = { ...states.settings, userId: state.settings.userId, onboarded: true };
    return { createdAt, states: { ...states, ...recordOfBackup(states, createdAt) } };
  } catch {
    return { problem: DAMAGED };
  }
}
