import { useLocalSearchParams } from 'expo-router';

import { CompareHoldingsScreen } from '@/components/holders/CompareHoldingsScreen';

export default function CompareHoldingsRoute() {
  return <CompareHoldingsScreen asked={useLocalSearchParams()} />;
}
