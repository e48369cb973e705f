import { cachedTierOf, TIERS } from '@satlight/core/tiers';
import { useSelector } from 'react-redux';

import { selectEntitlement } from '@/store/slices/entitlement';

import { useClock } from './useClock';

/** The user's tier, 'free' or 'premium', as the server last gave it, and that tier's limits. */
export function useTier() {
  const entitlement = useSelector(selectEntitlement);
  const tier = useClock((now) => cachedTierOf(entitlement, now));
  return { tier, limits: TIERS[tier] };
}
