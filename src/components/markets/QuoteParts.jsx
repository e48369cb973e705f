import { clsx } from 'clsx';
import { View } from 'react-native';

import { AsOf, ChangeBadge, Text } from '@/components/ui';
import { useServerClock } from '@/hooks/useClock';
import { countOf, format } from '@/utils/format';

/** The quote's 24-hour change. `short` leaves out the "24h". */
export function QuoteChange({ quote: { change24hPct }, short, ...badge }) {
  // A change that rounds to nothing gets no arrow.
  const change = Number(change24hPct.toFixed(1));
  const percent = format.percent(change, { signed: true });
  return <ChangeBadge change={change} title={short ? percent : `${percent} 24h`} {...badge} />;
}

/** Where the quote resource's price comes from, or since when it has been stale. */
export function QuoteStatus({ resource, short, onFeature }) {
  const { sources, at } = resource.data;
  const age = useServerClock((now) => format.ago(at, now));
  if (resource.status === 'saved') {
    return <AsOf resource={resource} prefix={resource.old ? 'Stale' : 'Saved'} />;
  }

  const origin = sources.length > 1 ? countOf(sources.length, 'exchange') : sources[0];
  return (
    <View className="shrink flex-row items-center gap-1.5">
      <View className={clsx('h-1.5 w-1.5 rounded-full', onFeature ? 'bg-onFeature' : 'bg-up')} />
      <Text
        variant={short ? 'caption' : 'detail'}
        tone={onFeature ? 'onFeatureSoft' : 'soft'}
        className="shrink"
      >
        {short
          ? `Live · ${origin}`
          : `${sources.length > 1 ? 'Median of' : 'From'} ${origin} · ${age}`}
      </Text>
    </View>
  );
}
