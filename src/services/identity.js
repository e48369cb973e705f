import { finishDeletion } from './pendingDeletion';
import { RequestError } from './requestError';
import { asUser, SESSION_ENDED, sessionUser, startAnonymousSession } from './session';

/** The current account, or null. One that is waiting to be deleted is never used again. */
export const currentUser = () =>
  finishDeletion()
    .then(sessionUser)
    .catch(() => Promise.reject(new RequestError()));

/** The first call that needs an account makes an anonymous one. */
export const requireUser = async () => (await currentUser()) ?? startAnonymousSession();

/** Calls `send(headers)` as the current account, or as a new one if that has gone. */
export async function withIdentity(send) {
  try {
    return await asUser(await requireUser(), send);
  } catch (error) {
    if (error.code !== SESSION_ENDED) throw error;
    return asUser(await requireUser(), send);
  }
}
