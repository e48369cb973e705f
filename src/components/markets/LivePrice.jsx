import { View } from 'react-native';

import { Badge, Resource, Skeleton, Text } from '@/components/ui';
import { useTimeLeft } from '@/components/markets/HalvingCountdown';
import { useCramped } from '@/hooks/useCramped';
import { useHalving, useQuote } from '@/hooks/useMarket';
import { useMoney } from '@/hooks/useMoney';
import { countOf } from '@/utils/format';

import { QuoteChange, QuoteStatus } from './QuoteParts';

const LONG_PRICE = 11;

const SKELETON = (
  <>
    <Skeleton className="h-9 w-56" />
    <Skeleton className="h-4 w-48" />
  </>
);

function HalvingBadge({ estDate }) {
  const { days } = useTimeLeft(estDate);
  return (
    <Badge
      tone="gold"
      title={days > 0 ? `Halving in ${countOf(days, 'day')}` : 'Halving within a day'}
    />
  );
}

export function LivePrice() {
  const quote = useQuote();
  const halving = useHalving().data;
  const cramped = useCramped();
  const price = useMoney().fromUsd(quote.data?.priceUsd);

  return (
    <Resource ownAsOf of={quote} what="the price" skeleton={SKELETON}>
      {(data) => (
        <View>
          <View className="flex-row flex-wrap items-center gap-x-3">
            <Text
              variant={price.length > LONG_PRICE ? 'heading' : 'display'}
              figure
              tone={quote.old ? 'soft' : 'ink'}
              maxFontSizeMultiplier={1.1}
            >
              {price}
            </Text>
            <QuoteChange quote={data} />
          </View>
          <View className="flex-row flex-wrap items-center justify-between gap-1">
            <QuoteStatus resource={quote} />
            {halving && !cramped && <HalvingBadge estDate={halving.estDate} />}
          </View>
        </View>
      )}
    </Resource>
  );
}
