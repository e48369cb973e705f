export { BriefScreen as default } from '@/components/brief/BriefScreen';
