import { z } from 'zod';

import { sendPushToken } from '@/services/accountApi';
import { requireUser } from '@/services/identity';
import { pushAdapter } from '@/services/pushAdapter';
import { withTimeout } from '@/services/requestError';
import { accountChanged, selectAccount } from '@/store/slices/account';

import { accountTask, syncTask } from './tasks';

async function sync({ dispatch, getState }) {
  const { pushOn, savedPushToken: saved } = selectAccount(getState());
  const isOn = pushAdapter && pushOn;
  if (!isOn && !saved) return;

  const { uid } = await requireUser();
  const token = isOn ? z.string().parse(await withTimeout(pushAdapter.getToken())) : null;
  if (saved?.forAlerts && saved.uid === uid && saved.token === token) return;
  await sendPushToken({ token, previous: saved?.token });
  dispatch(accountChanged({ savedPushToken: token && { uid, token, forAlerts: true } }));
}

/** Has the server hold this device's token, for its present account, while the switch is on. */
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
