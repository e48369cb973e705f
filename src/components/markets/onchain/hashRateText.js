import { format } from '@/utils/format';

export const hashRateText = (exahashes) =>
  `${format.number(exahashes, { maxDecimals: exahashes < 10 ? 2 : 0 })} EH/s`;
