import { clsx } from 'clsx';
import { View } from 'react-native';

import { Text } from '@/components/ui';

function fillOf(answer, isCurrent) {
  if (answer) return answer.right ? 'bg-up' : 'bg-down';
  return isCurrent ? 'bg-brand' : 'bg-brandLine opacity-40';
}

export function QuizSteps({ quiz: { questions, answers, index } }) {
  return (
    <View className="flex-row items-center gap-1">
      {questions.map((_, step) => (
        <View
          key={step}
          className={clsx('h-1.5 flex-1 rounded-full', fillOf(answers[step], step === index))}
        />
      ))}
      <Text variant="detail" weight="bold" figure className="ml-2">
        {index + 1} of {questions.length}
      </Text>
    </View>
  );
}
