import { Button } from '@/components/ui';
import { openTab } from '@/utils/navigation';

import { MessagePage } from './MessagePage';

export function NotFound() {
  return (
    <MessagePage
      icon="planet"
      title="Nothing in this orbit"
      message="That link doesn’t lead to a screen in Satlight."
    >
      <Button title="Go to the dashboard" onPress={() => openTab('/')} />
    </MessagePage>
  );
}
