import { View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { LeaveGuard } from '@/components/shell';
import { FieldError, IconButton, Text } from '@/components/ui';
import { useAllowance } from '@/hooks/assistant/useAsk';
import { useDraft } from '@/hooks/assistant/useDraft';
import { useOnline } from '@/hooks/useOnline';
import { haptics } from '@/utils/haptics';

import { QuestionField } from './QuestionField';
import { SecretSheet } from './SecretSheet';

// A subscriber sees the count only once it starts to matter.
const FEW_LEFT = 10;

function SmallPrint() {
  const { left, limit, isFree } = useAllowance();
  return (
    <View className="flex-row flex-wrap justify-center gap-x-2">
      {(isFree || left <= FEW_LEFT) && (
        <Text variant="caption" weight="heavy">
          {left} of {limit} messages left today
        </Text>
      )}
      <Text variant="caption">Education, not financial advice</Text>
    </View>
  );
}

/** A tab keeps its draft while the user is elsewhere, but a screen that `isStacked` would lose it. */
export function Composer({ thread: { messages, answering, stop, startNew }, isStacked }) {
  const draft = useDraft(messages);
  const online = useOnline();
  const ready = online && draft.canSend && !answering;

  function submit() {
    if (!ready) return;
    haptics.tap();
    KeyboardController.dismiss();
    draft.submit();
  }

  return (
    <View className="-mb-1 gap-2">
      <FieldError message={draft.error} />
      <View className="flex-row items-end gap-2">
        {messages.length > 0 && (
          <IconButton
            icon="create"
            label="New thread"
            tone="brand"
            disabled={answering}
            className="mb-1"
            onPress={startNew}
          />
        )}
        <QuestionField
          value={draft.text}
          invalid={Boolean(draft.error)}
          editable={online}
          onChangeText={draft.setText}
          onSubmit={submit}
        >
          {/* The keys make them two controls, so that a double tap on Send does not stop. */}
          {answering ? (
            <IconButton
              key="stop"
              variant="primary"
              icon="stop"
              label="Stop"
              filled
              onPress={stop}
            />
          ) : (
            <IconButton
              key="send"
              variant="primary"
              icon="arrow-up"
              label="Send"
              disabled={!ready}
              onPress={submit}
            />
          )}
        </QuestionField>
      </View>
      <SmallPrint />
      {isStacked && <LeaveGuard unsaved={draft.text.trim() !== ''} />}
      {draft.secret && <SecretSheet {...draft.secret} />}
    </View>
  );
}
