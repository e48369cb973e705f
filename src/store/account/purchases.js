import { billing } from '@/services/billing';

import { saveNow } from '../saving';
import { purchaseSaved, selectEntitlement, storeFollowed } from '../slices/entitlement';
import { syncEntitlement } from './syncEntitlement';
import { accountTask } from './tasks';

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

/** Resolves to 'unlocked', 'cancelled', 'failed', 'awaitingApproval', 'unconfirmed' or 'refused'. */
export const buyPlan = (planId) =>
  accountTask(async (store) => {
    const { followsStore } = selectEntitlement(store.getState());
    // The system may end the app while the store's sheet is up.
    store.dispatch(storeFollowed(true));
    await store.dispatch(saveNow());

    return billing.purchase(planId).then(
      (purchase) => (purchase.premium ? unlock(store, purchase) : 'awaitingApproval'),
      (error) => {
        if (error?.code !== 'cancelled') return 'failed';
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
