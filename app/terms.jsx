import { LegalScreen } from '@/components/account/legal/LegalScreen';
import { TERMS } from '@/components/account/legal/terms';

export default function TermsRoute() {
  return <LegalScreen {...TERMS} />;
}
