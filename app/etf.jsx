export { EtfScreen as default } from '@/components/markets/etf/EtfScreen';
