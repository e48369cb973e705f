import { cachedTierOf } from '@satlight/core/tiers';
import { useMutation } from '@tanstack/react-query';
import { openURL } from 'expo-linking';
import { useEffect, useState } from 'react';
import { useSelector, useStore } from 'react-redux';

import { useTier } from '@/hooks/useTier';
import { useToast } from '@/hooks/useToast';
import { billing } from '@/services/billing';
import { selectEntitlement } from '@/store/slices/entitlement';
import { haptics } from '@/utils/haptics';
import { goBack, takeErrand } from '@/utils/navigation';
import { buyPlan, restorePurchase } from '@/workflows/premium';

/** Buying and restoring. `running` is 'buy' or 'restore', and `outcome` is how the last one ended. */
export function usePurchase() {
  const { dispatch, getState } = useStore();
  const [{ onUnlocked }] = useState(takeErrand);
  const showToast = useToast();
  const { mutate, isPending, variables, data } = useMutation({
    mutationFn: ({ thunk }) => dispatch(thunk),
  });

  // On closing, so that it also follows a purchase that was confirmed late.
  useEffect(
    () => () => {
      if (cachedTierOf(selectEntitlement(getState()), Date.now()) === 'premium') onUnlocked?.();
    },
    [getState, onUnlocked],
  );

  // Given to `mutate`, this is skipped if the user has already left the Paywall.
  function onSuccess(outcome, { welcome }) {
    if (outcome !== 'unlocked') return;
    haptics.success();
    showToast({ message: welcome });
    goBack();
  }
  const run = (name, thunk, welcome) => mutate({ name, thunk, welcome }, { onSuccess });

  return {
    notice: billing?.notice,
    running: isPending ? variables.name : null,
    outcome: data,
    buy: (planId) => run('buy', buyPlan(planId), 'Welcome to Premium'),
    restore: billing && (() => run('restore', restorePurchase(), 'Premium restored')),
  };
}

/** `manage` opens the store's own page, and is absent if the build names none. */
export function useSubscription() {
  const showToast = useToast();
  const manage = () =>
    openURL(billing.manageUrl).catch(() =>
      showToast({ message: 'The store didn’t open. Look under Subscriptions in its own app.' }),
    );

  return {
    isActive: useTier().tier === 'premium',
    expiresAt: useSelector(selectEntitlement).expiresAt,
    manage: billing?.manageUrl ? manage : undefined,
  };
}
