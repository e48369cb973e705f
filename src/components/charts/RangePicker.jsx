import { RANGES } from '@satlight/core/candles';

import { Segmented } from '@/components/ui';

const NAMES = {
  '1D': 'one day',
  '1W': 'one week',
  '1M': 'one month',
  '3M': 'three months',
  '6M': 'six months',
  '1Y': 'one year',
  '5Y': 'five years',
  ALL: 'all time',
};

export function RangePicker({ label = 'Range', ranges = RANGES, ...props }) {
  const options = ranges.map((value) => ({
    value,
    title: value,
    label: `${value}, ${NAMES[value]}`,
  }));
  return <Segmented label={label} options={options} {...props} />;
}
