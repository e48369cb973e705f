import { marketPrompts, STARTERS } from '@/domain/assistant/suggestions';
import { useHalving, useOnChain, useQuote, useSentiment } from '@/hooks/useMarket';
import { useSettings } from '@/hooks/useSettings';
import { format } from '@/utils/format';

// An old figure would suggest a question about a move that is over.
const current = ({ data, old }) => (old ? undefined : data);

/** What to ask, at the user's level: about `today`'s market, and `starters` for any day. */
export function useSuggestions() {
  const { level } = useSettings();
  const feeds = [useQuote(), useSentiment(), useOnChain(), useHalving()];
  const [quote, sentiment, onChain, halving] = feeds.map(current);

  return {
    loading: feeds.some(({ status }) => status === 'loading'),
    today: marketPrompts({ quote, sentiment, onChain, halving }, level, format),
    starters: STARTERS[level],
  };
}
