import { useMutation } from '@tanstack/react-query';
import { useDispatch, useSelector } from 'react-redux';

import { useToast } from '@/hooks/useToast';
import { signOut } from '@/workflows/session';
import { selectAccount } from '@/store/slices/account';

/** `signedInAs` is the user's email address or phone number, or null. */
export function useAccount() {
  const dispatch = useDispatch();
  const showToast = useToast();
  const { mutate, isPending } = useMutation({
    mutationFn: () => dispatch(signOut()),
    onSuccess: () => showToast({ message: 'Signed out. Your data is still on this device.' }),
    onError: () => showToast({ message: 'Couldn’t sign out. Try again.' }),
  });

  return {
    signedInAs: useSelector(selectAccount).signedInAs,
    signOut: () => mutate(),
    signingOut: isPending,
  };
}
