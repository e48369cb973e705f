import { Segmented } from '@/components/ui';
import { SIZES } from '@/domain/dashboards/records';
import { haptics } from '@/utils/haptics';

const OPTIONS = SIZES.map((value) => ({ value, title: value }));

export function SizePicker({ cell: { widget, type }, actions, className }) {
  function resize(size) {
    haptics.tap();
    actions.resize(widget.id, size);
  }

  return (
    <Segmented
      even
      label={`${type.title} size`}
      options={OPTIONS}
      value={widget.size}
      className={className}
      onChange={resize}
    />
  );
}
