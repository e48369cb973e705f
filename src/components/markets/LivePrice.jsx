import { View } from 'react-native';

import { Badge, Resource, Skeleton, Text } from '@/components/ui';
import { useTimeLeft } from '@/hooks/markets/useTimeLeft';
import { useHalving, useQuote } from '@/hooks/useMarket';
import { useMoney } from '@/hooks/useMoney';
import { countOf } from '@/utils/format';

import { QuoteChange, QuoteStatus } from './QuoteParts';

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
  const money = useMoney();

  return (
    <Resource ownAsOf of={quote} what="the price" skeleton={SKELETON}>
      {(data) => (
        <View>
          <View className="flex-row flex-wrap items-center gap-x-3">
            <Text
              variant="display"
              figure
              tone={quote.old ? 'soft' : 'ink'}
              maxFontSizeMultiplier={1.2}
            >
              {money.fromUsd(data.priceUsd)}
            </Text>
            <QuoteChange quote={data} />
          </View>
          <View className="flex-row flex-wrap items-center justify-between gap-1">
            <QuoteStatus resource={quote} />
            {halving && <HalvingBadge estDate={halving.estDate} />}
          </View>
        </View>
      )}
    </Resource>
  );
}
