export { MasteryScreen as default } from '@/components/learn/mastery/MasteryScreen';
