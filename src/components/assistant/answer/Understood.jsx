import { useState } from 'react';
import { View } from 'react-native';

import { Button, Chip, ChipRow, Text } from '@/components/ui';
import { useAsk } from '@/hooks/assistant/useAsk';
import { useOnline } from '@/hooks/useOnline';

/** Other questions that a message may have meant. Asking one takes no message. */
export function OtherReadings({ title, questions = [] }) {
  const { ask } = useAsk();
  const offline = !useOnline();
  if (questions.length === 0) return null;

  return (
    <View role="group" aria-label={title}>
      <Text variant="caption" weight="bold">
        {title} · free
      </Text>
      <ChipRow>
        {questions.map((question) => (
          <Chip
            key={question}
            accent
            title={question}
            disabled={offline}
            onPress={() => ask(question)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

/**
 * The question that an answer is to. It is known only once the text has arrived, so it goes
 * beneath, where it moves nothing. An answer in doubt says so in its own words instead.
 */
export function Understood({ answer: { understood, alternatives } }) {
  const [open, setOpen] = useState(false);
  if (!understood || !alternatives?.length) return null;

  return (
    <View className="-mb-2 gap-1 border-t border-line pt-1">
      <View className="min-h-11 flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="caption" className="min-w-[50%] flex-1 py-1">
          Read as: {understood}
        </Text>
        <Button
          title="Not what I meant"
          variant="link"
          size="small"
          aria-expanded={open}
          onPress={() => setOpen(!open)}
        />
      </View>
      {open && <OtherReadings title="Did you mean" questions={alternatives} />}
    </View>
  );
}
