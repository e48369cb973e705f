export { ReviewScreen as default } from '@/components/learn/quiz/ReviewScreen';
