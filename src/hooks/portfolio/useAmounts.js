import { useSettings } from '@/hooks/useSettings';
import { format } from '@/utils/format';
import { exactMoney, wholeDollars } from '@/utils/portfolioText';

const mask = () => '••••';

/** Formats for what the user owns, which show dots while amounts are hidden. */
export function useAmounts() {
  const { amountsHidden: hidden, change } = useSettings();
  return {
    hidden,
    toggle: () => change({ amountsHidden: !hidden }),
    btc: hidden ? () => `${mask()} BTC` : format.btc,
    money: hidden ? mask : exactMoney,
    dollars: hidden ? mask : wholeDollars,
  };
}
