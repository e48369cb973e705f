import { View } from 'react-native';

import { Legend, SERIES_TONES, ShareBar } from '@/components/charts';
import { Card, SectionTitle, Text } from '@/components/ui';
import { totalOf, withOther } from '@/domain/holders/lists';

import { btcText, shareText } from './wording';

/** The sum of `totals`, each `{ name, btc }`, and how it divides. Children go beside the title. */
export function TotalCard({ title, totals, children }) {
  const total = totalOf(totals);
  const parts = withOther(
    totals.filter(({ btc }) => btc > 0),
    SERIES_TONES.length,
  ).map(({ name, btc }, index) => ({
    title: name,
    value: btc,
    tone: SERIES_TONES[index],
  }));

  return (
    <Card className="gap-2.5">
      <SectionTitle title={title}>{children}</SectionTitle>
      <View className="flex-row flex-wrap items-baseline gap-x-2">
        <Text variant="heading">{btcText(total)}</Text>
        <Text variant="detail">{shareText(total)} of 21 million</Text>
      </View>
      {total > 0 && (
        <>
          <ShareBar
            label={parts.map((part) => `${part.title} ${shareText(part.value, total)}`).join(', ')}
            parts={parts}
          />
          <Legend items={parts} />
        </>
      )}
    </Card>
  );
}
