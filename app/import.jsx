export { ImportScreen as default } from '@/components/portfolio/importing/ImportScreen';
