import { useLocalSearchParams } from 'expo-router';

import { TransactionScreen } from '@/components/portfolio/form/TransactionScreen';

export default function TransactionRoute() {
  const { id, '#': planDay } = useLocalSearchParams();
  return <TransactionScreen key={id ?? planDay} id={id} planDay={planDay} />;
}
