import { clsx } from 'clsx';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { TINTS } from './tints';

const SIZES = {
  small: { box: 'px-2 py-0.5', text: 'caption' },
  regular: { box: 'px-2.5 py-1', text: 'detail' },
};

export function Badge({ title, tone = 'brand', size = 'small', icon, className, ...props }) {
  return (
    <View
      className={clsx(
        'max-w-full flex-row items-center gap-1 rounded-full',
        TINTS[tone],
        SIZES[size].box,
        className,
      )}
      {...props}
    >
      {icon && <Icon name={icon} size={11} tone={tone} filled />}
      <Text variant={SIZES[size].text} weight="bold" tone={tone} figure className="shrink">
        {title}
      </Text>
    </View>
  );
}

export function PremiumBadge() {
  return <Badge title="Premium" tone="gold" icon="lock-closed" />;
}

/** A rise or a fall. `change` picks the arrow and the colour; `title` carries the signed figure. */
export function ChangeBadge({ change, onFeature, ...props }) {
  const direction = change > 0 ? 'up' : change < 0 ? 'down' : undefined;
  const tone = onFeature ? 'onFeature' : (direction ?? 'soft');
  return <Badge size="regular" tone={tone} icon={direction && `caret-${direction}`} {...props} />;
}
