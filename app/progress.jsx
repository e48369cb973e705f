export { ProgressScreen as default } from '@/components/learn/progress/ProgressScreen';
