import { clearCachedFiles } from '@/services/cachedFiles';
import {
  clearAllButMark,
  finishDeletion,
  markPending,
  pendingStage,
} from '@/services/pendingDeletion';
import { queryClient } from '@/services/queryClient';
import { savedReplies } from '@/services/savedReplies';

import { stopAnswer } from '../receiveAnswer';
import { dataErased } from '../savedSlice';
import { saveNow } from '../saving';
import { abandonTasks, syncTask } from './tasks';

/** Erases memory, storage and cached files, keeping only the session and the mark of deletion. */
export const wipeDevice = () => async (dispatch) => {
  const marking = markPending('device');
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
    await Promise.all([savedReplies.clear(), clearAllButMark(), clearCachedFiles()]);
  } finally {
    // Left at 'device', the next start would also erase whatever the user has entered since.
    await markPending('account');
  }
};

export const deleteAccount = () => syncTask(finishDeletion);

/** Finishes a wipe that the app was closed in the middle of. */
export const resumeWipe = () => async (dispatch) => {
  if ((await pendingStage()) === 'device') await dispatch(wipeDevice());
};
