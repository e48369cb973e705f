export { OnChainScreen as default } from '@/components/markets/onchain/OnChainScreen';
