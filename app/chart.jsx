export { FullChartScreen as default } from '@/components/markets/chart/FullChartScreen';
