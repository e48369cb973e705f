import { useLocalSearchParams } from 'expo-router';

import { AlertFormScreen } from '@/components/alerts/AlertFormScreen';

export default function NewAlertRoute() {
  return <AlertFormScreen params={useLocalSearchParams()} />;
}
