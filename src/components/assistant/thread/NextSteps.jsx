import { View } from 'react-native';

import { Appear, Chip, ChipRow } from '@/components/ui';
import { otherLevels, questionOf } from '@/domain/assistant/thread';
import { useAllowance, useAsk } from '@/hooks/assistant/useAsk';
import { useOnline } from '@/hooks/useOnline';

import { AlwaysOpen } from '../AlwaysOpen';
import { LimitCard } from '../LimitCard';

/** What can follow the last answer. */
export function NextSteps({ messages }) {
  const { ask, answerAgain } = useAsk();
  const { left } = useAllowance();
  const offline = !useOnline();
  const answer = messages.at(-1);
  if (answer.role === 'user' || answer.status === 'streaming') return null;

  const { simpler, deeper } = otherLevels(questionOf(messages, answer), answer);
  const followUps = left > 0 && !answer.choices?.length ? (answer.followUps ?? []) : [];
  const chips = [
    simpler && {
      title: 'Simpler',
      icon: 'leaf',
      accent: true,
      onPress: () => answerAgain(answer, simpler),
    },
    deeper && {
      title: 'Go deeper',
      icon: 'telescope',
      accent: true,
      onPress: () => answerAgain(answer, deeper),
    },
    ...followUps.map((title) => ({ title, onPress: () => ask(title) })),
  ];

  return (
    <Appear>
      <View className="gap-3 px-4 pb-1">
        <ChipRow className="-my-1">
          {chips.filter(Boolean).map((chip, index) => (
            <Chip key={index} {...chip} disabled={offline} />
          ))}
        </ChipRow>
        {left === 0 && <LimitCard />}
        {left === 0 && <AlwaysOpen />}
      </View>
    </Appear>
  );
}
