import { CYCLE_FIGURES } from '@satlight/core/cycleWording';
import { Linking, View } from 'react-native';

import { AsOf, Button, Text } from '@/components/ui';
import { format } from '@/utils/format';

export const usesRealisedPrice = (id) => CYCLE_FIGURES[id].place === 'mvrv';

export const askAboutFigure = (id, question) => ({ about: { kind: 'cycle', id }, question });

// What lies at the low end and at the high end of each history, and what it is made of.
const SCALES = {
  drawdown: { ends: ['Deepest', 'At the high'], than: ['Deeper', 'Shallower'] },
  average200w: { ends: ['Furthest below', 'Furthest above'] },
  months: { ends: ['Worst', 'Best'], unit: 'months' },
};

/** Today's place among all the figure's past values, from the lowest to the highest. */
export function PlaceInHistory({ id, cycle, short }) {
  const name = CYCLE_FIGURES[id].place;
  const place = cycle.places[name];
  if (!place) return null;

  const {
    ends = ['Lowest', 'Highest'],
    than = ['Lower', 'Higher'],
    unit = 'days',
  } = SCALES[id === 'realised' ? 'average200w' : id] ?? {};
  const isHigh = place.percentile >= 50;
  const share = format.percent(Math.floor(isHigh ? place.percentile : 100 - place.percentile), {
    decimals: 0,
  });
  const since = `since ${place.since.slice(0, 4)}`;

  return (
    <View
      accessible
      role="img"
      aria-label={`${than[+isHigh]} than ${share} of ${unit} ${since}`}
      className="gap-1"
    >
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
      {!short && (
        <View className="flex-row justify-between gap-2">
          <Text variant="caption" className="shrink">
            {ends[0]} {since}
          </Text>
          <Text variant="caption" className="shrink text-right">
            {ends[1]}
          </Text>
        </View>
      )}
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
