import { z } from 'zod';

import { currentUser, requireUser } from '@/services/identity';
import { pushAdapter } from '@/services/pushAdapter';
import { removePushToken, savePushToken } from '@/services/pushToken';
import { withTimeout } from '@/services/requestError';
import { accountChanged, selectAccount } from '@/store/slices/account';

import { accountTask, syncTask } from './tasks';

export async function withdrawPushToken({ dispatch, getState }) {
  const { savedPushToken } = selectAccount(getState());
  if (!savedPushToken) return;
  if ((await currentUser())?.uid === savedPushToken.uid) await removePushToken(savedPushToken);
  dispatch(accountChanged({ savedPushToken: null }));
}

async function offerPushToken({ dispatch, getState }) {
  const { uid } = await requireUser();
  const token = z.string().parse(await withTimeout(pushAdapter.getToken()));
  const { savedPushToken } = selectAccount(getState());
  if (savedPushToken?.uid === uid && savedPushToken.token === token) return;
  await savePushToken({ uid, token });
  dispatch(accountChanged({ savedPushToken: { uid, token } }));
}

const sync = (store) =>
  pushAdapter && selectAccount(store.getState()).pushOn
    ? offerPushToken(store)
    : withdrawPushToken(store);

/** Has the account's document hold this device's token exactly while the switch is on. */
export const syncPush = () => syncTask(sync);

/** Resolves to the problem, 'denied' or 'failed', if notifications could not be turned on. */
export const switchPush = (pushOn) =>
  accountTask(async ({ dispatch }) => {
    try {
      if (pushOn && !(await pushAdapter.requestPermission())) return 'denied';
      dispatch(accountChanged({ pushOn }));
      await dispatch(syncPush());
    } catch {
      // Turning them off holds at once, and the token is withdrawn when the server is back.
      dispatch(accountChanged({ pushOn: false }));
      if (pushOn) return 'failed';
    }
    return null;
  });
