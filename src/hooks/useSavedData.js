import { notifyManager } from '@tanstack/react-query';
import { useEffect, useReducer, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { clearOldExports } from '@/services/cachedFiles';
import { queryClient } from '@/services/queryClient';
import { savedReplies } from '@/services/savedReplies';
import { takeTabLock } from '@/services/tabLock';
import { openStore } from '@/store/openStore';
import { saveNow } from '@/store/saving';
import { savedSlices } from '@/store/slices';
import { setRowAside } from '@/store/stateRows';

const load = () =>
  Promise.all([openStore(), savedReplies.load()]).then(
    ([opened]) => ({ status: 'ready', queryClient, ...opened }),
    (error) => ({ status: 'failed', damagedPart: error.sliceName }),
  );

/** Has the first screen's queries look again for their `initialData`, now that it has been read. */
const showSavedReplies = () =>
  notifyManager.batch(() => {
    for (const query of queryClient.getQueryCache().getAll()) query.setOptions(query.options);
  });

/** Opens what the device holds. `status` is 'loading', 'ready', 'failed' or 'elsewhere'. */
export function useSavedData() {
  const [attempt, reopen] = useReducer((count) => count + 1, 0);
  const [data, setData] = useState({ status: 'loading' });
  // What was unsaved when another tab took over. That tab gets it, but may close without saving it.
  const unsaved = useRef([]);

  useEffect(() => {
    let holdsLock = true;
    let opened;

    const release = takeTabLock({
      onHandover: (rows) => loading.then(() => opened.takeOver?.(rows)),
      onLost() {
        holdsLock = false;
        setData((shown) => ({ ...shown, status: 'elsewhere' }));
        if (opened?.store) unsaved.current = opened.stopSaving();
        return unsaved.current;
      },
    });
    const loading = load().then((result) => {
      opened = result;
      if (!holdsLock) return opened.stopSaving?.();
      opened.takeOver?.(unsaved.current);
      setData(opened);
    });
    // The system may end a hidden app without warning.
    const hiding = AppState.addEventListener('change', () => opened?.store?.dispatch(saveNow()));

    return () => {
      holdsLock = false;
      opened?.stopSaving?.();
      hiding.remove();
      release();
    };
  }, [attempt]);

  useEffect(() => {
    if (data.store) savedReplies.loadRest().then(showSavedReplies);
  }, [data.store]);

  // A cache that cannot be listed is no reason to trouble the user.
  useEffect(() => void clearOldExports().catch(() => {}), []);

  return {
    ...data,
    reopen,
    // The one row that is no slice is the journal of the last save.
    damagedText: savedSlices.find(({ name }) => name === data.damagedPart)?.holds ?? 'last changes',
    setDamagedAside: () => setRowAside(data.damagedPart).then(reopen, reopen),
  };
}
