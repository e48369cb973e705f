import { usePurchase } from '@/hooks/account/usePurchase';
import { useSubscription } from '@/hooks/account/useSubscription';

import { Offer } from './Offer';
import { Subscription } from './Subscription';

/** The plans for a free user, and their subscription for a subscriber. */
export function Paywall({ reason }) {
  const { isActive, ...subscription } = useSubscription();
  const purchase = usePurchase();
  // The page should not change under a buyer in the moment before it closes.
  const isClosing = purchase.running || purchase.outcome === 'unlocked';

  return isActive && !isClosing ? (
    <Subscription {...subscription} notice={purchase.notice} />
  ) : (
    <Offer reason={reason} purchase={purchase} />
  );
}
