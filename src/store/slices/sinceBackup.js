import { z } from 'zod';

import { createSavedSlice } from '../savedSlice';
import { ledgerSlice } from './ledger';
import { plansSlice } from './plans';

const schema = z.object({
  edits: z.int().nonnegative().default(0),
  backedUp: z.int().nonnegative().nullable().default(null),
  putOffAt: z.iso.datetime().nullable().default(null),
});

const changesPortfolio = ({ type }) =>
  [ledgerSlice, plansSlice].some(({ name }) => type.startsWith(`${name}/`));

/** The state just after this ledger went into a backup, or came out of one. */
export const nothingSince = (ledger) => schema.parse({ backedUp: ledger.transactions.length });

/** What has happened to the portfolio since the last backup, for the reminder to make another. */
export const sinceBackupSlice = createSavedSlice({
  name: 'sinceBackup',
  holds: 'backup reminder',
  schema,
  initialState: schema.parse({}),
  reducers: {
    backupPutOff(state, { payload: at }) {
      state.putOffAt = at;
    },
  },
  extraReducers: (builder) =>
    builder.addMatcher(changesPortfolio, (state) => {
      state.edits += 1;
    }),
});

export const { backupPutOff } = sinceBackupSlice.actions;
export const selectSinceBackup = (state) => state.sinceBackup;
