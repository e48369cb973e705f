import { Notice } from '../frame/parts';
import { WidgetCard } from '../frame/WidgetCard';
import { brief } from './brief';
import { candles } from './candles';
import { comparison } from './comparison';
import { converter } from './converter';
import { cycle } from './cycle';
import { etf } from './etf';
import { fees } from './fees';
import { halving } from './halving';
import { learn } from './learn';
import { news } from './news';
import { portfolio } from './portfolio';
import { price } from './price';
import { sentiment } from './sentiment';

/** Stands in for a type that a newer release saved, so that it can still be moved or removed. */
const unknown = {
  title: 'Unknown widget',
  icon: 'help-circle',
  open() {},
  Content: () => (
    <WidgetCard title={unknown.title}>
      <Notice icon={unknown.icon} message="Update Satlight to see this widget." />
    </WidgetCard>
  ),
};

/** Every type of widget, as the picker lists them. docs/dashboards.md says how to add one. */
export const WIDGET_GROUPS = {
  Everyday: [price, brief, portfolio, converter, news, learn],
  Market: [candles, sentiment, cycle, etf, comparison],
  Network: [fees, halving],
};

export const WIDGET_TYPES = Object.values(WIDGET_GROUPS).flat();

export const typeOf = (widget) => WIDGET_TYPES.find(({ id }) => id === widget.type) ?? unknown;
