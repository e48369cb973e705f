import { CYCLE_FIGURES } from '@satlight/core/cycleWording';
import { Linking, View } from 'react-native';

import { AsOf, Button, Text } from '@/components/ui';
import { format } from '@/utils/format';

export const usesRealisedPrice = (id) => CYCLE_FIGURES[id].place === 'mvrv';

export const askAboutFigure = (id, question) => ({ about: { kind: 'cycle', id }, question });

const PRICE_AGAINST_IT = { than: ['Price against it: lower', 'Price against it: higher'] };
const RANK_WORDS = {
  drawdown: { than: ['Deeper', 'Shallower'] },
  average200w: PRICE_AGAINST_IT,
  realised: PRICE_AGAINST_IT,
  months: { than: ['Worse', 'Better'], unit: 'months' },
};

/** Today's place among all the figure's past values, from the lowest to the highest. */
export function PlaceInHistory({ id, cycle, short }) {
  const place = cycle.places[CYCLE_FIGURES[id].place];
  if (!place) return null;

  const { than = ['Lower', 'Higher'], unit = 'days' } = RANK_WORDS[id] ?? {};
  const isHigh = place.percentile >= 50;
  const share = format.percent(Math.floor(isHigh ? place.percentile : 100 - place.percentile), {
    decimals: 0,
  });
  const rank = `${than[isHigh ? 1 : 0]} than ${share} of ${unit} since ${place.since.slice(0, 4)}`;

  return (
    <View accessible role="img" aria-label={rank} className="gap-1">
      <View className="h-4 justify-center">
        <View className="flex-row gap-[3px]">
          {[0, 1, 2, 3].map((quarter) => (
            <View key={quarter} className="h-1.5 flex-1 rounded-full bg-line" />
          ))}
        </View>
        <View className="absolute left-0 right-4">
          <View
            className="h-4 w-4 rounded-full border-[3px] border-card bg-brand"
            style={{ left: `${place.percentile}%` }}
          />
        </View>
      </View>
      {!short && <Text variant="caption">{rank}</Text>}
    </View>
  );
}

/** A figure's reading, its place in its history and its sentence. `cycle` is the explained resource. */
export function FigureReading({ id, cycle, variant }) {
  const { reading, sentence } = cycle.explain(id);
  const { realisedFeed, refreshFailed } = cycle.data;
  if (!reading) {
    return (
      <Text variant="detail">
        {usesRealisedPrice(id)
          ? 'Its source isn’t answering. Satlight keeps trying.'
          : 'There aren’t enough past prices for this yet.'}
      </Text>
    );
  }
  return (
    <>
      {usesRealisedPrice(id) && !refreshFailed && <AsOf part={realisedFeed} />}
      <Text variant={variant} figure>
        {reading}
      </Text>
      <Text variant="detail" tone="ink">
        {sentence}
      </Text>
      <PlaceInHistory id={id} cycle={cycle.data} />
    </>
  );
}

const CREDIT_LINKS = {
  'bitview.space': 'https://bitview.space',
  'CC BY 4.0': 'https://creativecommons.org/licenses/by/4.0/',
};

/** Bitview's licence asks for its name, both links, and a note of what was changed. */
export function RealisedPriceCredit() {
  return (
    <View className="px-1">
      <Text variant="caption">
        Realised price from Bitview, under CC BY 4.0. Satlight rounds it, and works out MVRV from
        it.
      </Text>
      <View className="-mb-2 flex-row flex-wrap gap-x-4">
        {Object.entries(CREDIT_LINKS).map(([title, url]) => (
          <Button
            key={url}
            role="link"
            title={title}
            iconAfter="open"
            variant="link"
            size="small"
            onPress={() => Linking.openURL(url)}
          />
        ))}
      </View>
    </View>
  );
}
