import { openURL } from 'expo-linking';
import { useSelector } from 'react-redux';

import { useTier } from '@/hooks/useTier';
import { useToast } from '@/hooks/useToast';
import { billing } from '@/services/billing';
import { selectEntitlement } from '@/store/slices/entitlement';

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
