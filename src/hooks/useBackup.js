import { zodResolver } from '@hookform/resolvers/zod';
import { getRandomBytes } from 'expo-crypto';
import { useEffect, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useDispatch, useSelector, useStore } from 'react-redux';

import { isLocked, lockBackup, passphraseSchema, unlockBackup } from '@/domain/saved/backupFile';
import { changesSinceBackup, isBackupDue } from '@/domain/saved/reminder';
import { useClock } from '@/hooks/useClock';
import { useFileOffer } from '@/hooks/useFileOffer';
import { useSettings } from '@/hooks/useSettings';
import { useToast } from '@/hooks/useToast';
import { SAVED_WORD } from '@/services/files';
import { pickTextFile } from '@/services/pickTextFile';
import { readBackup, recordOfBackup, writeBackup } from '@/store/backup';
import { dataRestored } from '@/store/savedSlice';
import { replaceSaved } from '@/store/saving';
import { selectTransactions } from '@/store/slices/ledger';
import { backupPutOff, selectSinceBackup } from '@/store/slices/sinceBackup';
import { format } from '@/utils/format';

const WRONG_PASSPHRASE = 'That passphrase doesn’t open this file.';

/** The last backup in words, if there is one; the `changes` since; and whether another is `due`. */
export function useBackupStanding() {
  const dispatch = useDispatch();
  const { lastBackupAt } = useSettings();
  const since = { ...useSelector(selectSinceBackup), lastBackupAt };
  const changes = changesSinceBackup(since, useSelector(selectTransactions));

  return {
    changes,
    last: lastBackupAt && `Last ${SAVED_WORD} ${format.date(lastBackupAt)}`,
    due: useClock((now) => isBackupDue({ ...since, changes }, now)),
    putOff: () => dispatch(backupPutOff(new Date().toISOString())),
  };
}

/** How far a passphrase's key has come, as whole `percent`, so that a long wait shows movement. */
function useKeyProgress() {
  const [percent, setPercent] = useState(0);
  return { percent, onProgress: (share) => setPercent(Math.floor(share * 100)) };
}

/** The form that makes a backup. `status` is 'editing', 'locking' or 'saving'. `problem` is the last try's. */
export function useBackupForm(onSaved) {
  const { dispatch, getState } = useStore();
  const [problem, setProblem] = useState(null);
  const offer = useFileOffer(setProblem);
  const [status, setStatus] = useState('editing');
  const { percent, onProgress } = useKeyProgress();
  const isOpen = useRef(true);
  useEffect(() => {
    isOpen.current = true;
    return () => (isOpen.current = false);
  }, []);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(passphraseSchema),
    defaultValues: { locked: false, passphrase: '', again: '' },
  });

  async function save({ locked, passphrase }) {
    setProblem(null);
    const createdAt = new Date().toISOString();
    let text = writeBackup(getState(), createdAt);
    if (locked) {
      setStatus('locking');
      text = await lockBackup(text, passphrase, getRandomBytes, onProgress);
      if (!isOpen.current) return;
    }
    setStatus('saving');
    if (!(await offer('backup', 'json', text))) return setStatus('editing');
    dispatch(dataRestored(recordOfBackup(getState(), createdAt)));
    onSaved();
  }
  return { control, status, percent, problem, save: () => handleSubmit(save)() };
}

/** `file` is what `choose` last picked, until `forget`. */
export function useChosenFile() {
  const [file, setFile] = useState(null);
  return { file, choose: () => pickTextFile().then(setFile), forget: () => setFile(null) };
}

/**
 * Restores a picked file. `backup` is null while the file is locked, and then either its
 * `{ problem }` or the checked `{ createdAt, states }` that wait to replace the `current` ones.
 */
export function useRestore(file, onRestored) {
  const { dispatch, getState } = useStore();
  const showToast = useToast();
  const check = ({ text, problem }) => (problem ? { problem } : readBackup(text, getState()));
  const [backup, setBackup] = useState(() => (isLocked(file.text) ? null : check(file)));
  const [restoring, setRestoring] = useState(false);
  const { percent, onProgress } = useKeyProgress();
  const form = useForm({ defaultValues: { passphrase: '' } });

  async function unlock({ passphrase }) {
    const unlocked = await unlockBackup(file.text, passphrase, onProgress);
    if (unlocked.wrongPassphrase) form.setError('passphrase', { message: WRONG_PASSPHRASE });
    else setBackup(check(unlocked));
  }

  async function restore() {
    const before = Object.keys(backup.states).map((name) => [name, getState()[name]]);
    const undo = () => dispatch(dataRestored(Object.fromEntries(before)));

    setRestoring(true);
    if (!(await dispatch(replaceSaved(backup.states))))
      return setBackup({
        problem: 'This device has no room for it. Free some space and try again.',
      });
    showToast({ message: 'Backup restored', action: { title: 'Undo', onPress: undo } });
    onRestored();
  }

  return {
    backup,
    current: getState(),
    busy: form.formState.isSubmitting || restoring,
    percent,
    control: form.control,
    unlock: form.handleSubmit(unlock),
    restore,
  };
}
