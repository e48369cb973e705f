import { brief } from './brief';
import { comparison } from './comparison';
import { cycle } from './cycle';
import { etf } from './etf';
import { fees } from './fees';
import { halving } from './halving';
import { learn } from './learn';
import { news } from './news';
import { portfolio } from './portfolio';
import { price } from './price';
import { sentiment } from './sentiment';
import { unknown } from './unknown';

/** Every type of widget, in the picker's order. docs/dashboards.md says how to add one. */
export const WIDGET_TYPES = [
  price,
  sentiment,
  halving,
  etf,
  news,
  portfolio,
  learn,
  comparison,
  brief,
  fees,
  cycle,
];

export const typeOf = (widget) => WIDGET_TYPES.find(({ id }) => id === widget.type) ?? unknown;
