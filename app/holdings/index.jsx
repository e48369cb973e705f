export { HoldingsScreen as default } from '@/components/holdings/list/HoldingsScreen';
