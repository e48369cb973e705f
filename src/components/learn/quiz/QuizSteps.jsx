import { clsx } from 'clsx';
import { range } from 'd3-array';
import { View } from 'react-native';

import { Text } from '@/components/ui';

function fillOf(answer, isCurrent) {
  if (answer?.right) return 'bg-up';
  if (answer) return answer.choice === undefined ? 'bg-goldFill' : 'bg-down';
  return isCurrent ? 'bg-brand' : 'bg-brandLine opacity-40';
}

export const nextTitleIn = ({ questions, index }) =>
  index === questions.length - 1 ? 'See result' : 'Next question';

/** A quiz that picks its questions as it goes gives the most that it may ask as its `size`. */
export function QuizSteps({ quiz: { questions, answers, index, size = questions.length } }) {
  return (
    <View className="flex-row items-center gap-1">
      {range(size).map((step) => (
        <View
          key={step}
          className={clsx('h-1.5 flex-1 rounded-full', fillOf(answers[step], step === index))}
        />
      ))}
      <Text variant="detail" weight="bold" figure className="ml-2">
        {index + 1} of {size}
      </Text>
    </View>
  );
}
