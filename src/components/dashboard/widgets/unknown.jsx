import { Notice } from '../frame/parts';
import { WidgetCard } from '../frame/WidgetCard';

/** Stands in for a type that a newer release saved, so that it can still be moved or removed. */
export const unknown = {
  title: 'Unknown widget',
  icon: 'help-circle',
  open() {},
  Content: () => (
    <WidgetCard title={unknown.title}>
      <Notice icon={unknown.icon} message="Update Satlight to see this widget." />
    </WidgetCard>
  ),
};
