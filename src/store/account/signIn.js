import { signInWithCode } from '@/services/accountApi';
import { endSession } from '@/services/session';

import { syncEntitlement } from './syncEntitlement';
import { syncPush, withdrawPushToken } from './syncPush';
import { accountTask } from './tasks';

/** Never rejects: what fails is tried again later, and until then the saved entitlement stands. */
export const syncAccount = () => (dispatch) =>
  Promise.allSettled([dispatch(syncEntitlement()), dispatch(syncPush())]);

export const signIn = (recipient, code) =>
  accountTask(async ({ dispatch }) => {
    await signInWithCode(recipient, code);
    await dispatch(syncAccount());
  });

export const signOut = () =>
  accountTask(async (store) => {
    // Being offline is no reason to stay signed in.
    await Promise.allSettled([withdrawPushToken(store)]);
    await endSession();
    await store.dispatch(syncAccount());
  });
