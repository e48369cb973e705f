export { CyclesScreen as default } from '@/components/markets/cycles/CyclesScreen';
