import { useState } from 'react';
import { shallowEqual, useSelector, useStore } from 'react-redux';

import { useFileOffer } from '@/hooks/useFileOffer';
import { useSettings } from '@/hooks/useSettings';
import { useToast } from '@/hooks/useToast';
import { pickTextFile } from '@/services/pickTextFile';
import { readBackup, selectBackedUp, writeBackup } from '@/store/backup';
import { dataRestored } from '@/store/savedSlice';
import { saveNow } from '@/store/saving';

export function useBackup() {
  const store = useStore();
  const { lastBackupAt, change } = useSettings();
  const offer = useFileOffer();

  async function backUp() {
    const createdAt = new Date().toISOString();
    if (await offer('backup', 'json', writeBackup(store.getState(), createdAt)))
      change({ lastBackupAt: createdAt });
  }
  return { lastBackupAt, backUp };
}

/** `chosen` is the checked file that waits to replace the `current` states, or its `{ problem }`. */
export function useRestore() {
  const { dispatch, getState } = useStore();
  const showToast = useToast();
  const current = useSelector(selectBackedUp, shallowEqual);
  const [chosen, setChosen] = useState(null);

  async function choose() {
    const file = await pickTextFile();
    if (file) setChosen(file.problem ? file : readBackup(file.text, getState()));
  }

  async function restore() {
    const undo = { title: 'Undo', onPress: () => dispatch(dataRestored(current)) };
    setChosen(null);
    dispatch(dataRestored(chosen.states));
    if (await dispatch(saveNow())) showToast({ message: 'Backup restored', action: undo });
  }
  return { chosen, current, choose, restore, cancel: () => setChosen(null) };
}
