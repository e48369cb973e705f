import { Fragment } from 'react';

import { LabelMark, RuleMark } from './marks';

export const X_AXIS_HEIGHT = 20;

/** Grid lines across the plot, each with its value at the chart's right edge. */
export function ValueAxis({ ticks, y, plotWidth, width, formatValue }) {
  return ticks.map((tick) => (
    <Fragment key={tick}>
      <RuleMark from={[0, y(tick)]} to={[plotWidth, y(tick)]} />
      <LabelMark x={width} y={y(tick)} anchor="end">
        {formatValue(tick)}
      </LabelMark>
    </Fragment>
  ));
}

/** Labels spread evenly under the plot, the first and last kept inside its edges. */
export function SpreadLabels({ labels, plotWidth, height }) {
  const last = labels.length - 1;
  const anchorOf = (index) => (index === 0 ? 'start' : index === last ? 'end' : 'middle');

  return labels.map((label, index) => (
    <LabelMark
      key={index}
      x={(plotWidth * index) / (last || 1)}
      y={height - X_AXIS_HEIGHT / 2 + 2}
      anchor={anchorOf(index)}
    >
      {label}
    </LabelMark>
  ));
}
