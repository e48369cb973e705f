export { PlanScreen as default } from '@/components/portfolio/plan/PlanScreen';
