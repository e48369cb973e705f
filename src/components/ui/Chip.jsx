import { clsx } from 'clsx';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A toggle when given `selected`; otherwise an action, which `accent` makes stand out. */
export function Chip({
  title,
  icon,
  iconAfter,
  selected,
  accent,
  maxFontSizeMultiplier,
  className,
  ...props
}) {
  const lit = selected || accent;
  const tone = lit ? 'brand' : 'soft';

  return (
    <Touchable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      className={clsx('min-h-11 max-w-full justify-center py-1', className)}
      {...props}
    >
      <View
        className={clsx(
          'min-h-9 min-w-11 flex-row items-center justify-center gap-1.5 rounded-[18px] border px-3 py-1.5',
          lit ? 'border-brandLine bg-tint' : 'border-line bg-card',
        )}
      >
        {icon && <Icon name={icon} size={16} tone={tone} />}
        <Text
          variant="detail"
          weight="bold"
          tone={tone}
          maxFontSizeMultiplier={maxFontSizeMultiplier}
          className="shrink"
        >
          {title}
        </Text>
        {iconAfter && <Icon name={iconAfter} size={14} tone={tone} />}
      </View>
    </Touchable>
  );
}

export function ChipRow({ className, ...props }) {
  return <View className={clsx('flex-row flex-wrap gap-x-2', className)} {...props} />;
}
