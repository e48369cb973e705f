import { z } from 'zod';

import { applyChange, changeBetween, EMPTY_LEDGER, wholeLedger } from '@/domain/ledger/changes';
import { placeSchema } from '@/domain/ledger/places';
import { packedTransactionSchema, packTransaction } from '@/domain/ledger/transaction';

import { createSavedSlice } from '../savedSlice';
import { saveNow } from '../saving';

export const ledgerSlice = createSavedSlice({
  name: 'ledger',
  holds: 'portfolio’s transactions',
  version: 2,
  migrations: { 2: (row) => ({ places: [], ...row }) },
  schema: z
    .object({ transactions: z.array(packedTransactionSchema), places: z.array(placeSchema) })
    .transform(wholeLedger)
    .refine(Boolean),
  pack: ({ transactions, places }) => ({ transactions: transactions.map(packTransaction), places }),
  initialState: EMPTY_LEDGER,
  reducers: {
    ledgerChanged: (_state, { payload: ledger }) => ledger,
  },
});

export const selectLedger = (state) => state.ledger;
export const selectTransactions = (state) => state.ledger.transactions;

/**
 * The only way in. Resolves with `{ refusal }`, or with whether the change was `saved` and the
 * change that would `undo` it.
 */
export const changeLedger = (change) => async (dispatch, getState) => {
  const before = selectLedger(getState());
  const { ledger, refusal } = applyChange(before, change);
  if (refusal) return { refusal };
  dispatch(ledgerSlice.actions.ledgerChanged(ledger));
  return { saved: await dispatch(saveNow()), undo: changeBetween(ledger, before) };
};
