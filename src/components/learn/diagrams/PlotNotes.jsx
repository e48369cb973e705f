import { Fragment } from 'react';
import { Rect } from 'react-native-svg';

import { LabelMark, labelWidth, RuleMark } from '@/components/charts';
import { clamp } from '@/domain/clamp';
import { useTheme } from '@/theme/useTheme';

const PILL_HEIGHT = 20;
const PILL_PADDING = 12;
const GAP = 4;

/** Sets notes above the plot, where they cover no data. One that would touch another goes lower. */
export function placeNotes(notes, x, chartWidth) {
  const placed = [];
  for (const note of notes) {
    const width = labelWidth(note.label) + PILL_PADDING;
    const left = clamp(x(note.at) - width / 2, 0, chartWidth - width);
    const beside = placed.filter(
      (other) => left < other.left + other.width + GAP && other.left < left + width + GAP,
    );
    const top = Math.max(0, ...beside.map(({ bottom }) => bottom + GAP));
    placed.push({ ...note, left, width, top, bottom: top + PILL_HEIGHT });
  }
  return placed;
}

export function PlotNotes({ notes, x, y }) {
  const { colors } = useTheme();

  return notes.map(({ at, value, label, left, width, top, bottom }, index) => (
    <Fragment key={index}>
      <RuleMark from={[x(at), bottom]} to={[x(at), y(value)]} tone="soft" dashed />
      <Rect
        x={left}
        y={top}
        width={width}
        height={PILL_HEIGHT}
        rx={PILL_HEIGHT / 2}
        fill={colors.goldTint}
      />
      <LabelMark
        x={left + width / 2}
        y={(top + bottom) / 2}
        anchor="middle"
        tone="gold"
        weight="bold"
      >
        {label}
      </LabelMark>
    </Fragment>
  ));
}
