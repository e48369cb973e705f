import { SwitchRow } from '@/components/ui';
import { usePushSwitch } from '@/hooks/account/usePush';

export function PushRow() {
  const { on, setOn } = usePushSwitch();
  return <SwitchRow icon="notifications" title="Notifications" on={on} onChange={setOn} />;
}
