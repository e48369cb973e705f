import { View } from 'react-native';

import { Chip, ChipRow, Row, RowGroup, RowsSkeleton, SectionTitle } from '@/components/ui';
import { useAsk } from '@/hooks/assistant/useAsk';
import { useSuggestions } from '@/hooks/assistant/useSuggestions';
import { useOnline } from '@/hooks/useOnline';

const LOOKS = {
  rise: { icon: 'trending-up', tone: 'up' },
  fall: { icon: 'trending-down', tone: 'down' },
  mood: { icon: 'speedometer' },
  fees: { icon: 'flame', tone: 'gold' },
  halving: { icon: 'hourglass', tone: 'gold' },
};

export function Suggestions() {
  const { today, starters, loading } = useSuggestions();
  const { ask } = useAsk();
  const offline = !useOnline();
  const asking = (question) => ({
    title: question,
    disabled: offline,
    onPress: () => ask(question),
  });

  return (
    <View className="gap-2">
      {(loading || today.length > 0) && <SectionTitle title="Today’s market" />}
      {loading && today.length === 0 && <RowsSkeleton count={3} />}
      {today.length > 0 && (
        <RowGroup>
          {today.map(({ kind, question, detail }) => (
            <Row key={kind} {...LOOKS[kind]} {...asking(question)} detail={detail} />
          ))}
        </RowGroup>
      )}
      <View className="mt-2 gap-1">
        <SectionTitle title="Learn something" />
        <ChipRow>
          {starters.map((question) => (
            <Chip key={question} {...asking(question)} />
          ))}
        </ChipRow>
      </View>
    </View>
  );
}
