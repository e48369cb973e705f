export { BarChart } from './BarChart';
export { ChartFrame } from './ChartFrame';
export { Legend, SERIES_TONES } from './Legend';
export { LineChart, Sparkline } from './LineChart';
export { DotMark, LabelMark, labelWidth, LineMark, RuleMark } from './marks';
export { ShareBar } from './ShareBar';
