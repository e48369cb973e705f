import { onlineManager } from '@tanstack/react-query';

import { fetchEntitlement, handInReceipt } from '@/services/accountApi';
import { billing } from '@/services/billing';
import { currentUser, NOT_PREMIUM, requireUser, SESSION_ENDED } from '@/services/identity';
import { queryClient } from '@/services/queryClient';
import { saveNow } from '@/store/saving';
import { accountChanged } from '@/store/slices/account';
import {
  accountLeft,
  entitlementChecked,
  purchaseSaved,
  receiptHandedIn,
  receiptRefused,
  selectEntitlement,
  storeFollowed,
} from '@/store/slices/entitlement';
import { selectSettings, settingsChanged } from '@/store/slices/settings';

import { accountTask, syncTask } from './tasks';

/** Records who is signed in, and resolves to the account, which may be anonymous or null. */
async function noteAccount({ dispatch, getState }) {
  const user = await currentUser();
  const userId = user && !user.isAnonymous ? user.uid : null;
  const earlierId = selectSettings(getState()).userId;
  if (userId !== earlierId) {
    if (earlierId) dispatch(accountLeft());
    dispatch(accountChanged({ signedInAs: userId && (user.email ?? user.phoneNumber) }));
    dispatch(settingsChanged({ userId }));
  }
  return user;
}

/** Picks up a renewal, an end, or a purchase that went through after the app was closed. */
async function followStore({ dispatch, getState }) {
  const { followsStore, purchase } = selectEntitlement(getState());
  if (!billing || !followsStore) return;
  const latest = await billing.getEntitlement();
  if (latest.premium === purchase?.premium && latest.expiresAt === purchase.expiresAt) return;

  const changed = { ...purchase, ...(latest.premium ? await billing.restore() : latest) };
  const isOvertaken = selectEntitlement(getState()).purchase !== purchase;
  if (changed.receipt && !isOvertaken) dispatch(purchaseSaved(changed));
}

async function handIn({ dispatch, getState }) {
  const user = await requireUser();
  // Read only now: after a deletion, this user may be a new one that the receipt must not reach.
  const { receipt } = selectEntitlement(getState()).purchase;
  try {
    const entitlement = await handInReceipt(user, receipt);
    dispatch(receiptHandedIn({ receipt, uid: user.uid }));
    queryClient.refetchQueries({ predicate: ({ state }) => state.error?.code === NOT_PREMIUM });
    return entitlement;
  } catch (error) {
    if (error.code === 'bad_receipt') dispatch(receiptRefused(receipt));
    throw error;
  }
}

async function askServer(store) {
  const user = await noteAccount(store);
  // The server's word is worth having even when the store cannot be reached.
  await Promise.allSettled([followStore(store)]);
  const { purchase } = selectEntitlement(store.getState());
  const isOwed = purchase && purchase.handedInFor !== user?.uid;
  return isOwed ? handIn(store) : user && fetchEntitlement(user);
}

async function sync(store) {
  // A session ends when the account is deleted on another device. This one then goes on without.
  const entitlement = await askServer(store).catch((error) =>
    error.code === SESSION_ENDED ? askServer(store) : Promise.reject(error),
  );
  if (!entitlement) return;
  store.dispatch(entitlementChecked({ ...entitlement, lastChecked: new Date().toISOString() }));
}

/** Checks the entitlement with the server. It makes an account only to hand in a receipt. */
export const syncEntitlement = () => syncTask(sync);

/** The receipt is saved first, so that a hand-in that is cut off completes by itself. */
async function unlock({ dispatch, getState }, purchase) {
  dispatch(purchaseSaved(purchase));
  await dispatch(saveNow());
  try {
    await dispatch(syncEntitlement());
  } catch (error) {
    return error.code === 'bad_receipt' ? 'refused' : 'unconfirmed';
  }
  return selectEntitlement(getState()).premium ? 'unlocked' : 'refused';
}

// A store can answer from its own cache while the device is offline.
const isStoreReachable = async () =>
  onlineManager.isOnline() && billing.getPlans().then(Boolean, () => false);

/**
 * Resolves to 'unlocked', 'cancelled', 'failed', 'storeUnreachable', 'awaitingApproval',
 * 'unconfirmed' or 'refused'.
 */
export const buyPlan = (planId) =>
  accountTask(async (store) => {
    // A purchase has no time-out, so a store that hangs must be found out first.
    if (!(await isStoreReachable())) return 'storeUnreachable';
    const { followsStore } = selectEntitlement(store.getState());
    // The system may end the app while the store's sheet is up.
    store.dispatch(storeFollowed(true));
    await store.dispatch(saveNow());

    return billing.purchase(planId).then(
      (purchase) => (purchase.premium ? unlock(store, purchase) : 'awaitingApproval'),
      async (error) => {
        if (error?.code !== 'cancelled') {
          return (await isStoreReachable()) ? 'failed' : 'storeUnreachable';
        }
        store.dispatch(storeFollowed(followsStore));
        return 'cancelled';
      },
    );
  });

/** Resolves to 'unlocked', 'nothingToRestore', 'storeUnreachable', 'unconfirmed' or 'refused'. */
export const restorePurchase = () =>
  accountTask((store) =>
    billing.restore().then(
      (purchase) => (purchase.premium ? unlock(store, purchase) : 'nothingToRestore'),
      () => 'storeUnreachable',
    ),
  );
