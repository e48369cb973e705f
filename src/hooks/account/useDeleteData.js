import { router } from 'expo-router';
import { useDispatch } from 'react-redux';

import { useToast } from '@/hooks/useToast';
import { deleteAccount, wipeDevice } from '@/workflows/deleteData';

const DELETED = 'Your data has been deleted.';
const NOT_WIPED = 'Some data couldn’t be erased from this device. Delete it again from Settings.';
const ACCOUNT_WAITS =
  'This device is wiped. Your account will be deleted once Satlight can connect.';

export function useDeleteData() {
  const dispatch = useDispatch();
  const showToast = useToast();

  return async () => {
    // A toast's Undo still holds whatever it would bring back.
    showToast(null);
    const wiping = dispatch(wipeDevice());
    if (router.canDismiss()) router.dismissAll();

    const [wipe] = await Promise.allSettled([wiping]);
    const [account] = await Promise.allSettled([dispatch(deleteAccount())]);
    const problem = (wipe.reason && NOT_WIPED) || (account.reason && ACCOUNT_WAITS);
    showToast({ message: problem || DELETED });
  };
}
