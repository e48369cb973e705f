import { feeRateText } from '@satlight/core/feeWording';
import { BLOCK_MS } from '@satlight/core/halving';
import { lastDateOf } from '@satlight/core/series';
import { MINUTE_MS } from '@satlight/core/time';
import { range, sum } from 'd3-array';
import { useMemo } from 'react';
import { View } from 'react-native';
import { Rect, Svg } from 'react-native-svg';

import { dateLabels, LineChart } from '@/components/charts';
import { Badge, Text } from '@/components/ui';
import { useTheme } from '@/theme/useTheme';
import { countOf, format } from '@/utils/format';

const BLOCKS_SHOWN = 4;
const CELLS_ACROSS = 5;
const CELL = 10;
const BLOCK_MINUTES = BLOCK_MS / MINUTE_MS;

const VERDICT_BADGES = {
  cheap: { title: 'Cheap', tone: 'up', icon: 'arrow-down' },
  usual: { title: 'Usual', tone: 'soft' },
  dear: { title: 'Costly', tone: 'down', icon: 'arrow-up' },
};

export const rateText = (rate) => feeRateText(rate, format);
const axisText = (rate) => format.number(rate, { maxDecimals: 1 });

export function VerdictBadge({ month, ...badge }) {
  return month && <Badge {...VERDICT_BADGES[month.verdict]} {...badge} />;
}

/** A block as a box of payments, filled from the bottom. The deeper its colour, the dearer it is. */
function BlockBox({ fullPct, depth }) {
  const { colors } = useTheme();
  const filled = Math.ceil((fullPct / 100) * CELLS_ACROSS ** 2);
  const side = CELLS_ACROSS * CELL;
  return (
    <View className="aspect-square w-full rounded-control bg-tint p-1.5">
      <Svg width="100%" height="100%" viewBox={`0 0 ${side} ${side}`}>
        {range(filled).map((cell) => (
          <Rect
            key={cell}
            x={(cell % CELLS_ACROSS) * CELL + 1}
            y={side - Math.floor(cell / CELLS_ACROSS + 1) * CELL + 1}
            width={CELL - 2}
            height={CELL - 2}
            rx={2.5}
            fill={colors.brand}
            opacity={depth * (1 - (0.45 * cell) / CELLS_ACROSS ** 2)}
          />
        ))}
      </Svg>
    </View>
  );
}

/** The blocks that the waiting payments would fill, the next one first. */
export function NextBlocks({ blocks }) {
  const [next] = blocks;
  const waiting = sum(blocks, (block) => block.blocks);
  return (
    <View
      accessible
      role="img"
      aria-label={`Waiting payments fill ${countOf(waiting, 'block')}. The next pays about ${rateText(next.medianRate)}.`}
      className="w-full max-w-[480px] flex-row gap-2 self-center"
    >
      {range(BLOCKS_SHOWN).map((place) => {
        const { fullPct = 0, medianRate } = blocks[place] ?? {};
        return (
          <View key={place} className="flex-1 items-center gap-1">
            <BlockBox fullPct={fullPct} depth={Math.max(0.3, medianRate / next.medianRate || 0)} />
            <View className="items-center">
              <Text variant="caption" weight="bold" tone="ink" className="text-center" figure>
                {blocks[place] ? rateText(medianRate) : 'Empty'}
              </Text>
              <Text variant="caption" className="text-center">
                ~{(place + 1) * BLOCK_MINUTES} min
              </Text>
            </View>
          </View>
        );
      })}
    </View>
  );
}

export function MonthChart({ fees: { goingRate, month }, ...chart }) {
  const { daily, usualRate } = month;
  const marks = useMemo(
    () => ({
      series: [{ values: daily.values, area: true }],
      guides: [{ value: goingRate }],
      domain: [0, Math.max(goingRate, ...daily.values)],
      xLabels: dateLabels(daily.start, lastDateOf(daily)),
    }),
    [daily, goingRate],
  );
  return (
    <View className="grow gap-1">
      <LineChart
        label={`Fees over the last month: usually ${rateText(usualRate)}, and now ${rateText(goingRate)}`}
        formatValue={axisText}
        {...marks}
        {...chart}
      />
      <Text variant="caption">Each day’s middle rate in sat/vB. Now is dashed.</Text>
    </View>
  );
}
