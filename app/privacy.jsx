import { LegalScreen } from '@/components/account/legal/LegalScreen';
import { PRIVACY } from '@/components/account/legal/privacy';

export default function PrivacyRoute() {
  return <LegalScreen {...PRIVACY} />;
}
