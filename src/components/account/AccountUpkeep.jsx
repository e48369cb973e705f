import { useAccountUpkeep } from '@/hooks/account/useAccountUpkeep';

import { PushBanner } from './PushBanner';

/** Mounted once, above every screen. */
export function AccountUpkeep() {
  useAccountUpkeep();
  return <PushBanner />;
}
