import { useMutation } from '@tanstack/react-query';
import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { useToast } from '@/hooks/useToast';
import { accountChanged, selectAccount } from '@/store/slices/account';
import { deleteAccount, wipeDevice } from '@/workflows/deleteData';
import { signOut } from '@/workflows/session';

/** `signedInAs` is the user's email address or phone number, or null. */
export function useAccount() {
  const dispatch = useDispatch();
  const showToast = useToast();
  const { mutate, isPending, isError } = useMutation({
    mutationFn: () => dispatch(signOut()),
    onSuccess: () => showToast({ message: 'Signed out. Your data is still on this device.' }),
  });

  return {
    signedInAs: useSelector(selectAccount).signedInAs,
    signOut: () => mutate(),
    signingOut: isPending,
    signOutFailed: isError,
  };
}

const DELETED = 'Your data has been deleted.';
const NOT_WIPED = 'Some data couldn’t be erased from this device. Delete it again from Settings.';
const ACCOUNT_WAITS =
  'This device is wiped. Your account will be deleted once Satlight can connect.';

/**
 * `signedOutOf` lists the addresses whose accounts this device has used and can no longer reach.
 * After `deleteData()` the user is asked to sign in to each, so that it can be deleted too.
 */
export function useDeleteData() {
  const dispatch = useDispatch();
  const showToast = useToast();
  const account = useSelector(selectAccount);
  const signedOutOf = account.signedOutOf.filter((address) => address !== account.signedInAs);

  async function deleteData(toDelete = signedOutOf) {
    // A toast's Undo still holds whatever it would bring back.
    showToast(null);
    const wiping = dispatch(wipeDevice());
    if (router.canDismiss()) router.dismissAll();
    else router.replace('/onboarding');

    const [wipe] = await Promise.allSettled([wiping]);
    // Saved, since a phone may end the app while its user fetches the code.
    if (toDelete.length > 0) dispatch(accountChanged({ toDelete }));
    const [deletion] = await Promise.allSettled([dispatch(deleteAccount())]);
    const problem = (wipe.reason && NOT_WIPED) || (deletion.reason && ACCOUNT_WAITS);
    if (problem || toDelete.length === 0) showToast({ message: problem || DELETED });
  }
  return { signedOutOf, deleteData };
}

/** For the screen that a wipe leads to: opens the offer to delete each account that is left. */
export function useDeletionOffers() {
  const [next] = useSelector(selectAccount).toDelete;
  useFocusEffect(useCallback(() => void (next && router.navigate('/sign-in')), [next]));
}
