import { clsx } from 'clsx';
import { sum } from 'd3-array';
import { createContext, useContext } from 'react';
import { View } from 'react-native';

import { IconBox, Text } from '@/components/ui';
import { typeScale } from '@/theme/tokens';

export const CellContext = createContext(null);

/** The place that a widget is drawn in. `innerWidth` is the room inside its card. */
export const useCell = () => useContext(CellContext);

const TWO_PANES_FROM = 620;

export const useTwoPanes = () => useCell().innerWidth >= TWO_PANES_FROM;

// Measured in the app's heavy tabular type.
const DIGIT = 0.63;
const OTHERS = [
  [/[\s.,’]/, 0.32],
  [/[MW%₩\u3000-\uffef]/, 1],
  [/[A-Z€•]/, 0.72],
];

/** About how wide a figure is drawn, in multiples of its font size. */
const figureWidth = (text) =>
  sum(text, (character) => OTHERS.find(([kind]) => kind.test(character))?.[1] ?? DIGIT);

const FIGURE_VARIANTS = ['display', 'heading', 'title', 'subtitle', 'body', 'detail'];
const [SMALLEST_WHOLE_FIGURE] = typeScale.subtitle;

/**
 * A widget's main figure, on one line, in the largest type up to `upTo` that fits its `share` of
 * the card. Where that would be tiny, it is written the `short` way.
 */
export function Figure({ upTo = 'heading', share = 1, tone, children: whole, short = whole }) {
  const room = useCell().innerWidth * share;
  const text = room / figureWidth(whole) >= SMALLEST_WHOLE_FIGURE ? whole : short;
  const largest = room / figureWidth(text);
  const variants = FIGURE_VARIANTS.slice(FIGURE_VARIANTS.indexOf(upTo));
  const variant = variants.find((name) => typeScale[name][0] <= largest) ?? variants.at(-1);

  return (
    <Text
      figure
      variant={variant}
      weight="heavy"
      tone={tone ?? 'ink'}
      maxFontSizeMultiplier={Math.max(1, largest / typeScale[variant][0])}
    >
      {text}
    </Text>
  );
}

/** A name and, across from it, its value, which moves down whole when the two don’t fit. */
export function Reading({ name, value, tone = 'ink' }) {
  return (
    <View accessible className="flex-row flex-wrap items-baseline gap-x-1">
      <Text variant="detail" className="shrink">
        {name}
      </Text>
      <Text variant="detail" weight="bold" tone={tone} figure className="shrink grow text-right">
        {value}
      </Text>
    </View>
  );
}

/** What a widget says when it has nothing to draw. Children are what to do next. */
export function Notice({ icon, tone, message, children, ...props }) {
  return (
    <View className="grow items-center justify-center gap-2" {...props}>
      <IconBox icon={icon} tone={tone} />
      <Text variant="detail" className="text-center">
        {message}
      </Text>
      {children}
    </View>
  );
}

/** A Full widget's picture and its `details`: stacked on a phone, side by side on a tablet. */
export function Panes({ details, children }) {
  const beside = useTwoPanes();
  return (
    <View className={clsx('grow', beside ? 'flex-row gap-6 pt-2' : 'gap-4')}>
      <View className={clsx('gap-3', beside ? 'flex-[2]' : 'grow')}>{children}</View>
      <View className={clsx('gap-3', beside && 'min-w-64 flex-1 justify-center')}>{details}</View>
    </View>
  );
}

/** A Full widget's `items`, each a Reading's props: one panel on a phone, a tile each on a tablet. */
export function Readings({ items }) {
  if (!useTwoPanes()) {
    return (
      <View className="gap-2.5 rounded-control bg-tint p-4">
        {items.map((item) => (
          <Reading key={item.name} {...item} />
        ))}
      </View>
    );
  }
  return items.map(({ name, value, tone }) => (
    <View key={name} accessible className="grow justify-center gap-1 rounded-control bg-tint p-5">
      <Text variant="detail">{name}</Text>
      <Figure share={0.27} tone={tone}>
        {value}
      </Figure>
    </View>
  ));
}
