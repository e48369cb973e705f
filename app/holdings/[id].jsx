import { useLocalSearchParams } from 'expo-router';

import { HolderScreen } from '@/components/holders/detail/HolderScreen';

export default function HolderRoute() {
  return <HolderScreen id={useLocalSearchParams().id} />;
}
