import { router } from 'expo-router';

export const openPlan = () => router.navigate('/plan');
export const openImport = () => router.navigate('/import');
export const openGains = () => router.navigate('/gains');
export const openPlaces = () => router.navigate('/places');
export const openWhatIf = () => router.navigate('/what-if');
export const addTransfer = () => router.navigate('/transaction?type=transfer');
export const addTransaction = () => router.navigate('/transaction');
export const editTransaction = (id) =>
  router.navigate({ pathname: '/transaction', params: { id } });

/** The day goes in the fragment, the one part of an address that a browser never sends. */
export const logPlanBuy = (date) => router.navigate(`/transaction#${date}`);
