import { useDispatch, useSelector } from 'react-redux';

import { useToast } from '@/hooks/useToast';
import { changeLedger, selectTransactions } from '@/store/slices/ledger';
import { refusalText } from '@/utils/portfolioText';

export const useTransactions = () => useSelector(selectTransactions);

/**
 * Returns `change({ put, remove }, { message, undo })`, which resolves with the refusal if there is
 * one. The message shows once the change is on the device, and offers the `undo` change if given.
 */
export function useLedgerChange() {
  const dispatch = useDispatch();
  const showToast = useToast();

  async function takeBack(undo) {
    const { refusal } = await dispatch(changeLedger(undo));
    if (refusal) showToast({ message: `Couldn’t undo. ${refusalText(refusal)}` });
  }

  return async (change, { message, undo }) => {
    const { refusal, saved } = await dispatch(changeLedger(change));
    if (saved)
      showToast({ message, action: undo && { title: 'Undo', onPress: () => takeBack(undo) } });
    return refusal;
  };
}
