import { useLocalSearchParams } from 'expo-router';

import { Paywall } from '@/components/account/paywall/Paywall';

export default function PaywallRoute() {
  return <Paywall reason={useLocalSearchParams().reason} />;
}
