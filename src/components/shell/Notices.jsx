import { Banner, Button } from '@/components/ui';
import { useCloseWarning } from '@/hooks/useBrowserExits';
import { useMoney, useOldRateDate } from '@/hooks/useMoney';
import { useOnline } from '@/hooks/useOnline';
import { useSaving } from '@/hooks/useSaving';
import { format } from '@/utils/format';

export function SaveNotice() {
  const { failed, saveNow } = useSaving();
  useCloseWarning(failed);
  if (!failed) return null;
  return (
    <Banner
      icon="warning"
      tone="down"
      message="Your latest changes aren’t saved. Free some space on this device."
    >
      <Button title="Retry" label="Retry saving" variant="link" size="small" onPress={saveNow} />
    </Banner>
  );
}

export function OfflineNotice({ message = 'You’re offline. Showing saved values.' }) {
  return useOnline() ? null : <Banner icon="cloud-offline" message={message} />;
}

/** Says when money on a screen rests on saved values or an old rate. `message` is for offline. */
export function AgeNotices({ message }) {
  const { currency } = useMoney();
  const rateDate = useOldRateDate();
  return (
    <>
      <OfflineNotice message={message} />
      {rateDate && (
        <Banner icon="time" message={`The ${currency} rate is as of ${format.date(rateDate)}.`} />
      )}
    </>
  );
}

/** What a screen of market figures may need to say about them. */
export function MarketNotices() {
  const { missingRate } = useMoney();
  return (
    <>
      <AgeNotices />
      {missingRate && (
        <Banner
          icon="swap-horizontal"
          message={`No ${missingRate} rate yet. Showing US dollars.`}
        />
      )}
    </>
  );
}
