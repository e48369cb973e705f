import { View } from 'react-native';

import { Chip, ChipRow, Row, RowGroup, RowsSkeleton, SectionTitle } from '@/components/ui';
import { marketPrompts, STARTERS } from '@/domain/assistant/suggestions';
import { useAsk } from '@/hooks/assistant/useAsk';
import { useHalving, useOnChain, useQuote, useSentiment } from '@/hooks/useMarket';
import { useOnline } from '@/hooks/useOnline';
import { useSettings } from '@/hooks/useSettings';
import { format } from '@/utils/format';

// An old figure would suggest a question about a move that is over.
const current = ({ data, old }) => (old ? undefined : data);

/** What to ask, at the user's level: about `today`'s market, and `starters` for any day. */
function useSuggestions() {
  const { level } = useSettings();
  const feeds = [useQuote(), useSentiment(), useOnChain(), useHalving()];
  const [quote, sentiment, onChain, halving] = feeds.map(current);

  return {
    loading: feeds.some(({ status }) => status === 'loading'),
    today: marketPrompts({ quote, sentiment, onChain, halving }, level, format),
    starters: STARTERS[level],
  };
}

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
