export { SourcesScreen as default } from '@/components/account/settings/SourcesScreen';
