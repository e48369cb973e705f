export { PlacesScreen as default } from '@/components/portfolio/places/PlacesScreen';
