import { View } from 'react-native';

import { ProgressBar, Text, TitledCard } from '@/components/ui';
import { format } from '@/utils/format';

const ABOUT_LEVEL = 0.005;

const share = (fraction) => format.percent(Math.abs(fraction) * 100, { decimals: 0 });

function against(gap) {
  return Math.abs(gap) < ABOUT_LEVEL
    ? 'level with'
    : `${share(gap)} ${gap > 0 ? 'above' : 'below'}`;
}

const SENTENCES = {
  trend: (gap) => `The price is ${against(gap)} its 90-day average.`,
  rsi: (rsi) =>
    `Recent ${rsi < 50 ? 'falls outweigh rises' : 'rises outweigh falls'}: RSI closed at ${format.number(rsi)}.`,
  drawdown: (gap) => `The price is ${against(gap)} its best close in a year.`,
  volume: (gap) => `This week’s trading is ${against(gap)} the usual amount.`,
  volatility: (ratio) => `This month’s swings are ${against(ratio - 1)} their usual size.`,
};

export function ScoreParts({ parts }) {
  return (
    <TitledCard title="What makes the score" order={1}>
      {parts.map(({ id, label, weight, value, score }) => (
        <View key={id} className="gap-1.5">
          <View className="flex-row justify-between gap-3">
            <Text variant="detail" weight="bold" tone="ink" className="shrink">
              {label} · {share(weight)}
            </Text>
            <Text variant="detail" figure>
              {format.number(score)}
            </Text>
          </View>
          <ProgressBar label={label} percent={score} />
          <Text variant="detail">{SENTENCES[id]?.(value)}</Text>
        </View>
      ))}
    </TitledCard>
  );
}
