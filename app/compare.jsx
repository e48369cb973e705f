import { useLocalSearchParams } from 'expo-router';

import { CompareScreen } from '@/components/markets/compare/CompareScreen';

export default function Compare() {
  return <CompareScreen link={useLocalSearchParams()} />;
}
