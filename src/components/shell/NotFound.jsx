import { router } from 'expo-router';

import { Button } from '@/components/ui';
import { usePageTitle } from '@/hooks/usePageTitle';

import { MessagePage } from './MessagePage';

export function NotFound() {
  usePageTitle('Not found');
  return (
    <MessagePage
      icon="planet"
      title="Nothing in this orbit"
      message="That link doesn’t lead to a screen in Satlight."
    >
      <Button title="Go to the dashboard" onPress={() => router.dismissTo('/')} />
    </MessagePage>
  );
}
