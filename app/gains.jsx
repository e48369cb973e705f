export { GainsScreen as default } from '@/components/portfolio/gains/GainsScreen';
