import { useLocalSearchParams } from 'expo-router';

import { CompareHoldingsScreen } from '@/components/holdings/CompareHoldingsScreen';

export default function CompareHoldingsRoute() {
  return <CompareHoldingsScreen asked={useLocalSearchParams()} />;
}
