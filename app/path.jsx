export { PathScreen as default } from '@/components/learn/start/PathScreen';
