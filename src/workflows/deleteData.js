import { clearCachedFiles } from '@/services/cachedFiles';
import { DELETION_MARK, finishDeletion } from '@/services/identity';
import { queryClient } from '@/services/queryClient';
import { savedReplies } from '@/services/savedReplies';
import { storageArea } from '@/services/storage';
import { stopAnswer } from '@/workflows/conversation';
import { dataErased } from '@/store/savedSlice';
import { saveNow } from '@/store/saving';

import { abandonTasks, syncTask } from './tasks';

const everyRow = storageArea();

/** Erases memory, storage and cached files, keeping only the session and the mark of deletion. */
export const wipeDevice = () => async (dispatch) => {
  const marking = everyRow.write(DELETION_MARK, 'device');
  abandonTasks();
  stopAnswer();
  dispatch(dataErased());
  // A full device may refuse the mark, which is no reason to keep its data.
  await Promise.allSettled([marking, queryClient.cancelQueries(), dispatch(saveNow())]);

  // By now the screens have closed, and may have saved something as they did.
  dispatch(dataErased());
  queryClient.clear();
  try {
    await dispatch(saveNow());
    await Promise.all([
      savedReplies.clear(),
      everyRow.clear({ except: DELETION_MARK }),
      clearCachedFiles(),
    ]);
  } finally {
    // Left at 'device', the next start would also erase whatever the user has entered since.
    await everyRow.write(DELETION_MARK, 'account');
  }
};

export const deleteAccount = () => syncTask(finishDeletion);

/** Finishes a wipe that the app was closed in the middle of. */
export const resumeWipe = () => async (dispatch) => {
  if ((await everyRow.read(DELETION_MARK)) === 'device') await dispatch(wipeDevice());
};
