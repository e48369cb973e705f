import { useQuery } from '@tanstack/react-query';

import { withSavings } from '@/domain/account/plans';
import { fetchAccountOptions } from '@/services/accountApi';
import { billing } from '@/services/billing';

/** A resource that is never saved: an old price or a withdrawn service must not be offered. */
function useOffer(name, queryFn) {
  const { data, error, refetch } = useQuery({ queryKey: ['offers', name], queryFn, gcTime: 0 });
  return {
    data,
    error,
    status: data ? 'fresh' : error ? 'failed' : 'loading',
    refresh: () => refetch(),
  };
}

async function fetchPlans() {
  if (!billing) return [];
  const [plans, options] = await Promise.all([billing.getPlans(), fetchAccountOptions()]);
  // A purchase that the server cannot verify would take the user's money and unlock nothing.
  return options.verifiesReceipts ? withSavings(plans) : [];
}

export const useBillingPlans = () => useOffer('plans', fetchPlans);

export const useSignInChannels = () =>
  useOffer('channels', async () => (await fetchAccountOptions()).signInChannels);
