import { useSettings } from '@/hooks/useSettings';
import { format } from '@/utils/format';
import { exactMoney, wholeMoney } from '@/utils/portfolioText';

const mask = () => '••••';

/** Formats for what the user owns, which show dots while amounts are hidden. */
export function useAmounts({ alwaysShown } = {}) {
  const { amountsHidden, change } = useSettings();
  const hidden = amountsHidden && !alwaysShown;
  return {
    hidden,
    toggle: () => change({ amountsHidden: !amountsHidden }),
    btc: hidden ? () => `${mask()} BTC` : format.btc,
    money: hidden ? mask : exactMoney,
    whole: hidden ? mask : wholeMoney,
  };
}
