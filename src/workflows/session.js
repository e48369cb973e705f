import { signInWithCode } from '@/services/accountApi';
import { endSession } from '@/services/identity';

import { syncEntitlement } from './premium';
import { syncPush, withdrawPushToken } from './push';
import { queuedTask } from './tasks';

/** Never rejects: what fails is tried again later, and until then the saved entitlement stands. */
export const syncAccount = () => (dispatch) =>
  Promise.allSettled([dispatch(syncEntitlement()), dispatch(syncPush())]);

const changeSession = (change) => async (dispatch) => {
  await dispatch(queuedTask(change));
  await dispatch(syncAccount());
};

export const signIn = (recipient, code) => changeSession(() => signInWithCode(recipient, code));

export const signOut = () =>
  changeSession(async (store) => {
    // Being offline is no reason to stay signed in.
    await Promise.allSettled([withdrawPushToken(store)]);
    await endSession();
  });
