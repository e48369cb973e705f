import { View } from 'react-native';

import { FixedScreen, Header, OfflineNotice } from '@/components/shell';
import { useThread } from '@/hooks/assistant/useThread';
import { useGlossary } from '@/hooks/useGlossary';

import { Composer } from './composer/Composer';
import { LevelChip } from './LevelChip';
import { Thread } from './thread/Thread';
import { Welcome } from './Welcome';

export function AssistantScreen() {
  const thread = useThread();
  // Fetched ahead, so that definitions and scam help open at once, and offline.
  useGlossary();

  return (
    <FixedScreen
      header={
        <Header market title="Assistant">
          <LevelChip />
        </Header>
      }
      notices={<OfflineNotice message="You’re offline. Reconnect to ask a question." />}
      footer={<Composer thread={thread} />}
    >
      <View className="w-full max-w-reading flex-1 self-center">
        {thread.messages.length > 0 ? (
          <Thread messages={thread.messages} />
        ) : (
          <Welcome onUndo={thread.undoNew} />
        )}
      </View>
    </FixedScreen>
  );
}
