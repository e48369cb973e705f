import { z } from 'zod';

import { applyChange, isWholeLedger } from '@/domain/ledger/changes';
import { packedTransactionSchema, packTransaction } from '@/domain/ledger/transaction';

import { createSavedSlice } from '../savedSlice';
import { saveNow } from '../saving';

export const ledgerSlice = createSavedSlice({
  name: 'ledger',
  schema: z.object({ transactions: z.array(packedTransactionSchema).refine(isWholeLedger) }),
  pack: ({ transactions }) => ({ transactions: transactions.map(packTransaction) }),
  initialState: { transactions: [] },
  reducers: {
    ledgerChanged: (_state, { payload: transactions }) => ({ transactions }),
  },
});

export const selectTransactions = (state) => state.ledger.transactions;

/** The only way in. Resolves with `{ refusal }`, or with whether the change was `saved`. */
export const changeLedger = (change) => async (dispatch, getState) => {
  const { transactions, refusal } = applyChange(selectTransactions(getState()), change);
  if (refusal) return { refusal };
  dispatch(ledgerSlice.actions.ledgerChanged(transactions));
  return { saved: await dispatch(saveNow()) };
};
