import { useState } from 'react';
import { View } from 'react-native';

import { LevelSheet } from '@/components/preferences/LevelChoices';
import { LEVEL_DETAILS } from '@/components/preferences/levels';
import { FixedScreen, Header, OfflineNotice } from '@/components/shell';
import { Chip } from '@/components/ui';
import { useThread } from '@/hooks/assistant/useThread';
import { useCramped } from '@/hooks/useCramped';
import { useGlossary } from '@/hooks/useGlossary';
import { useSettings } from '@/hooks/useSettings';

import { Composer } from './composer/Composer';
import { Thread } from './thread/Thread';
import { Welcome } from './Welcome';

function LevelChip() {
  const { title, icon } = LEVEL_DETAILS[useSettings().level];
  const [choosing, setChoosing] = useState(false);
  const look = useCramped() ? { maxFontSizeMultiplier: 1 } : { icon, iconAfter: 'chevron-down' };

  return (
    <>
      <Chip
        accent
        title={title}
        label={`Your level: ${title}`}
        {...look}
        onPress={() => setChoosing(true)}
      />
      <LevelSheet visible={choosing} onClose={() => setChoosing(false)} />
    </>
  );
}

export function AssistantScreen({ isStacked }) {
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
      footer={<Composer thread={thread} isStacked={isStacked} />}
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
