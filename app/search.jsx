export { SearchScreen as default } from '@/components/learn/search/SearchScreen';
