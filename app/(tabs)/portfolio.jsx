import { Header, Screen } from '@/components/shell';

export default function Tab() {
  return <Screen header={<Header title="portfolio" />} />;
}
