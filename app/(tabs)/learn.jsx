export { LearnScreen as default } from '@/components/learn/home/LearnScreen';
