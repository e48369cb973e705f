import { useLocalSearchParams } from 'expo-router';

import { SandboxScreen } from '@/components/learn/sandboxes/PracticeScreens';

export default function Practice() {
  const { kind } = useLocalSearchParams();
  return <SandboxScreen key={kind} kind={kind} />;
}
