import { lastDateOf } from '@satlight/core/series';
import { View } from 'react-native';

import { SERIES_TONES } from '@/components/charts';
import { Card, Text } from '@/components/ui';
import { useMoney } from '@/hooks/useMoney';
import { useTheme } from '@/theme/useTheme';
import { format } from '@/utils/format';

import { currencyName, returnText, returnTone } from '../returnText';

const NAME = 'flex-[3]';
const FIGURE = 'flex-[2] text-right';

function lastCloseText({ unit, values }, { currency, rate, fromUsd }) {
  const close = values.at(-1);
  if (!unit.startsWith('USD')) return `${format.number(close)} points`;
  return close * rate < 1e7 ? fromUsd(close) : format.compact(close * rate, { currency });
}

const notesOn = ({ asset: { name, standIn, source }, worstFallPct }) =>
  [
    standIn &&
      `${name} itself can’t be had just now. The ${source} stands in: it follows the price closely, and its history is short.`,
    worstFallPct < -100 && `${name} closed below zero in this range, so it fell by more than 100%.`,
  ].filter(Boolean);

function PercentCell({ percent, ...text }) {
  return (
    <Text role="cell" figure maxFontSizeMultiplier={1.2} className={FIGURE} {...text}>
      {returnText(percent)}
    </Text>
  );
}

function AssetRow({ line: { name, slot, asset, returnPct, worstFallPct }, end }) {
  const { colors } = useTheme();
  const money = useMoney();
  const closedOn = lastDateOf(asset);

  return (
    <View role="row" className="min-h-14 flex-row items-center gap-2 border-t border-line py-2">
      <View role="rowheader" className={NAME}>
        <View className="flex-row items-center gap-2">
          <View
            className="h-2 w-2 rounded-full"
            style={{ backgroundColor: colors[SERIES_TONES[slot]] }}
          />
          <Text weight="bold" className="shrink">
            {name}
          </Text>
        </View>
        <Text variant="caption" figure className="pl-4">
          {lastCloseText(asset, money)}
          {closedOn !== end && ` · ${format.date(closedOn, 'day')}`}
        </Text>
      </View>
      <PercentCell percent={returnPct} weight="bold" tone={returnTone(returnPct)} />
      <PercentCell percent={worstFallPct} />
    </View>
  );
}

/** `bare` leaves out the card, for use inside another. */
export function ReturnsTable({ comparison: { lines, end, currency }, bare }) {
  const Box = bare ? View : Card;
  return (
    <Box className="gap-1">
      <View role="table" aria-label="Return and worst fall">
        <View role="row" className="flex-row gap-2 pb-3">
          {Object.entries({ Asset: NAME, Return: FIGURE, 'Worst fall': FIGURE }).map(
            ([title, className]) => (
              <Text key={title} role="columnheader" variant="eyebrow" className={className}>
                {title}
              </Text>
            ),
          )}
        </View>
        {lines.map((line) => (
          <AssetRow key={line.id} line={line} end={end} />
        ))}
      </View>
      <Text variant="caption">
        Worst fall is the deepest drop from an earlier high in this range. Both figures use daily
        closes in {currencyName(currency)}, without dividends.
      </Text>
      {lines.flatMap(notesOn).map((note) => (
        <Text key={note} variant="caption" weight="bold" tone="gold">
          {note}
        </Text>
      ))}
    </Box>
  );
}
