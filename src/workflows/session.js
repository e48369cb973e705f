import { signInWithCode } from '@/services/accountApi';
import { endSession } from '@/services/identity';
import { sessionLeft } from '@/store/slices/account';

import { syncEntitlement } from './premium';
import { syncPush } from './push';
import { queuedTask } from './tasks';

/** Never rejects: what fails is tried again later, and until then the saved entitlement stands. */
export const syncAccount = () => (dispatch) =>
  Promise.allSettled([dispatch(syncEntitlement()), dispatch(syncPush())]);

const changeSession = (change) => async (dispatch) => {
  await dispatch(
    queuedTask(async (store) => {
      await change();
      store.dispatch(sessionLeft());
    }),
  );
  await dispatch(syncAccount());
};

export const signIn = (recipient, code) => changeSession(() => signInWithCode(recipient, code));

export const signOut = () => changeSession(endSession);
