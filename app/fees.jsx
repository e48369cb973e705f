export { FeesScreen as default } from '@/components/markets/fees/FeesScreen';
