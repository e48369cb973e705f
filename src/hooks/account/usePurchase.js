import { useMutation } from '@tanstack/react-query';
import { useDispatch } from 'react-redux';

import { useToast } from '@/hooks/useToast';
import { billing } from '@/services/billing';
import { buyPlan, restorePurchase } from '@/workflows/premium';
import { haptics } from '@/utils/haptics';
import { goBack } from '@/utils/navigation';

/** Buying and restoring. `running` is 'buy' or 'restore', and `outcome` is how the last one ended. */
export function usePurchase() {
  const dispatch = useDispatch();
  const showToast = useToast();
  const { mutate, isPending, variables, data } = useMutation({
    mutationFn: ({ thunk }) => dispatch(thunk),
  });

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
