import { callAs, endSession, SESSION_ENDED, sessionUser } from './session';
import { storageArea } from './storage';

const MARK = 'deletion';

const everyRow = storageArea();

/** What "Delete my data" has still to delete: 'device', then 'account', then null. */
export const pendingStage = () => everyRow.read(MARK);

export const markPending = (stage) => everyRow.write(MARK, stage);

export const clearAllButMark = () => everyRow.clear({ except: MARK });

async function deleteAccount() {
  const user = await sessionUser();
  try {
    if (user) await callAs(user, 'account', { method: 'DELETE' });
  } catch (error) {
    // An earlier call got through, or another device has deleted it.
    if (error.code !== SESSION_ENDED) throw error;
  }
  await endSession();
  await everyRow.remove(MARK);
}

let finishing;

/** Resolves once no account is waiting to be deleted, and rejects if one still is. */
export function finishDeletion() {
  finishing ??= pendingStage()
    .then((stage) => stage && deleteAccount())
    .finally(() => (finishing = undefined));
  return finishing;
}
