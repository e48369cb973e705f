export { PlacementScreen as default } from '@/components/learn/start/PlacementScreen';
