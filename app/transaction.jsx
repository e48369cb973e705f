import { useLocalSearchParams } from 'expo-router';

import { TransactionScreen } from '@/components/portfolio/form/TransactionScreen';

export default function TransactionRoute() {
  const { id, type, '#': planDay } = useLocalSearchParams();
  return (
    <TransactionScreen
      key={id ?? planDay}
      id={id}
      isTransfer={type === 'transfer'}
      planDay={planDay}
    />
  );
}
