import { useEffect, useReducer, useState } from 'react';
import { AppState } from 'react-native';

import { queryClient } from '@/services/queryClient';
import { savedReplies } from '@/services/savedReplies';
import { takeTabLock } from '@/services/tabLock';
import { openStore } from '@/store/openStore';
import { saveNow } from '@/store/saving';
import { setRowAside } from '@/store/stateRows';

const load = () =>
  Promise.all([openStore(), savedReplies.load()]).then(
    ([opened]) => ({ status: 'ready', queryClient, ...opened }),
    (error) => ({ status: 'failed', damagedPart: error.sliceName }),
  );

/** Opens what the device holds. `status` is 'loading', 'ready', 'failed' or 'elsewhere'. */
export function useSavedData() {
  const [attempt, reopen] = useReducer((count) => count + 1, 0);
  const [data, setData] = useState({ status: 'loading' });

  useEffect(() => {
    let holdsLock = true;
    const release = takeTabLock(() => {
      holdsLock = false;
      setData({ status: 'elsewhere' });
    });
    load().then((result) => (holdsLock ? setData(result) : result.stopSaving?.()));
    return () => {
      holdsLock = false;
      release();
    };
  }, [attempt]);

  const { store, stopSaving } = data;
  useEffect(() => {
    if (!store) return undefined;
    // The system may end a hidden app without warning.
    const subscription = AppState.addEventListener('change', () => store.dispatch(saveNow()));
    return () => {
      subscription.remove();
      stopSaving();
    };
  }, [store, stopSaving]);

  return {
    ...data,
    reopen,
    setDamagedAside: () => setRowAside(data.damagedPart).then(reopen, reopen),
  };
}
