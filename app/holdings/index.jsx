export { HoldingsScreen as default } from '@/components/holders/list/HoldingsScreen';
