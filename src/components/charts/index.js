export { BarChart } from './BarChart';
export { ChartFrame } from './ChartFrame';
export { dateLabels } from './dateLabels';
export { Legend, SERIES_TONES } from './Legend';
export { LineChart, Sparkline } from './LineChart';
export { DotMark, LabelMark, labelWidth, LineMark, RuleMark } from './marks';
export { RangePicker } from './RangePicker';
export { Scrubber } from './Scrubber';
export { ShareBar } from './ShareBar';
