import { useAccountUpkeep } from '@/hooks/account/useAccountUpkeep';
import { useSettings } from '@/hooks/useSettings';

import { PushBanner } from './PushBanner';

/** Mounted once, above every screen. */
export function AccountUpkeep() {
  useAccountUpkeep();
  return useSettings().onboarded && <PushBanner />;
}
