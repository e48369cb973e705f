import { clsx } from 'clsx';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { TINTS } from './tints';

/** A standing notice. Children are its action. */
export function Banner({ icon, message, tone = 'gold', children }) {
  return (
    <View
      role="alert"
      className={clsx('min-h-11 flex-row items-center gap-2 rounded-control px-3', TINTS[tone])}
    >
      <Icon name={icon} size={18} tone={tone} />
      <Text variant="detail" weight="bold" tone={tone} className="min-w-0 flex-1 py-2">
        {message}
      </Text>
      {children}
    </View>
  );
}
