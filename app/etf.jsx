export { EtfScreen as default } from '@/components/etf/EtfScreen';
