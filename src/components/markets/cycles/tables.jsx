import { HOLDING_PERIODS } from '@satlight/core/cycle';
import { groups, range } from 'd3-array';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ProgressBar, Text } from '@/components/ui';
import { useTheme } from '@/theme/useTheme';
import { format } from '@/utils/format';

import { returnText } from '../returnText';

const MONTHS = range(1, 13).map((month) => `${month}`.padStart(2, '0'));
// A cell's colour deepens up to this return, and stays pale enough for the text on it.
const DEEPEST = { returnPct: 40, opacity: 0.42 };
const PALEST_OPACITY = 0.08;

function GridText(props) {
  return <Text variant="caption" weight="bold" maxFontSizeMultiplier={1.2} figure {...props} />;
}

function ReturnCell({ name, percent, total }) {
  const { colors } = useTheme();
  const tone = percent < 0 ? 'down' : 'up';
  const depth = Math.min(1, Math.abs(percent) / DEEPEST.returnPct);
  const opacity = total ? 0 : PALEST_OPACITY + depth * (DEEPEST.opacity - PALEST_OPACITY);
  return (
    <View
      accessible
      role="img"
      aria-label={`${name}, ${returnText(percent)}`}
      className="h-8 items-center justify-center overflow-hidden rounded-md px-1"
    >
      <View style={[StyleSheet.absoluteFill, { backgroundColor: colors[tone], opacity }]} />
      <GridText tone={total ? tone : 'ink'}>
        {format.percent(percent, { signed: true, decimals: Math.abs(percent) < 10 ? 1 : 0 })}
      </GridText>
    </View>
  );
}

function YearColumn({ year, months }) {
  const growth = months.reduce((product, { returnPct }) => product * (1 + returnPct / 100), 1);
  return (
    <View className="min-w-[52px] grow gap-[3px]">
      <View className="h-6 items-center justify-center">
        <GridText>{year}</GridText>
      </View>
      {MONTHS.map((number) => {
        const known = months.find(({ month }) => month.endsWith(number));
        if (!known) return <View key={number} className="h-8" />;
        const name = format.date(`${known.month}-01`, 'month');
        return <ReturnCell key={number} name={name} percent={known.returnPct} />;
      })}
      <ReturnCell total name={`These months of ${year} together`} percent={(growth - 1) * 100} />
    </View>
  );
}

/** A column for each year, the newest first, so that today shows without scrolling. */
export function MonthGrid({ months }) {
  const years = groups(months, ({ month }) => month.slice(0, 4)).reverse();
  const names = [...MONTHS.map((number) => format.date(`2000-${number}-01`, 'monthName')), 'All'];
  return (
    <View className="gap-2">
      <View className="flex-row gap-2">
        <View aria-hidden className="gap-[3px] pt-[27px]">
          {names.map((name) => (
            <View key={name} className="h-8 justify-center">
              <GridText>{name}</GridText>
            </View>
          ))}
        </View>
        <ScrollView horizontal tabIndex={0} contentContainerStyle={{ gap: 3, flexGrow: 1 }}>
          {years.map(([year, own]) => (
            <YearColumn key={year} year={year} months={own} />
          ))}
        </ScrollView>
      </View>
      <Text variant="caption">
        Scroll sideways for earlier years. The newest month runs to the last close.
      </Text>
    </View>
  );
}

export function HoldingTable({ periods }) {
  return periods.map(({ days, profitPct, worstPct, medianPct }) => {
    const name = HOLDING_PERIODS.find((period) => period.days === days)?.name;
    return (
      <View key={days} className="gap-1">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Text variant="detail" weight="bold" tone="ink">
            Held for {name}
          </Text>
          <Text variant="detail" weight="bold" tone="ink" figure>
            {/* Rounded down, so that 100% means every time. */}
            {format.percent(Math.floor(profitPct * 10) / 10)} in profit
          </Text>
        </View>
        <ProgressBar label={`Share in profit after ${name}`} percent={profitPct} />
        <Text variant="caption" figure>
          Middle result {returnText(medianPct)} · worst {returnText(worstPct)}
        </Text>
      </View>
    );
  });
}
