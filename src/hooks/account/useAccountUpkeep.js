import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { useTier } from '@/hooks/useTier';
import { NOT_PREMIUM } from '@/services/identity';
import { queryClient } from '@/services/queryClient';
import { selectEntitlement } from '@/store/slices/entitlement';
import { resumeWipe } from '@/workflows/deleteData';
import { syncAccount } from '@/workflows/session';
import { retryFailedSyncs } from '@/workflows/tasks';

const RETRY_MS = 20_000;

const whenReachable = (thunk) => (dispatch) => {
  if (focusManager.isFocused() && onlineManager.isOnline()) dispatch(thunk);
};

/**
 * Syncs the account at start, on return to the app, on reconnecting, as premium runs out, and when
 * the server withholds what the app thought was paid for.
 */
export function useAccountUpkeep() {
  const dispatch = useDispatch();
  const { tier } = useTier();
  const hasRunOut = useSelector(selectEntitlement).premium && tier === 'free';

  useEffect(() => {
    const sync = () => dispatch(whenReachable(syncAccount()));
    // Starting Firebase can wait until the first screen has been drawn.
    const syncSoon = () => setTimeout(sync);
    dispatch(resumeWipe()).then(syncSoon, syncSoon);
    const unsubscribers = [
      focusManager.subscribe(sync),
      onlineManager.subscribe(sync),
      queryClient
        .getQueryCache()
        .subscribe(({ action }) => action?.error?.code === NOT_PREMIUM && sync()),
    ];
    const retries = setInterval(() => dispatch(whenReachable(retryFailedSyncs())), RETRY_MS);
    return () => {
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      clearInterval(retries);
    };
  }, [dispatch]);

  useEffect(() => {
    if (hasRunOut) dispatch(whenReachable(syncAccount()));
  }, [dispatch, hasRunOut]);
}
