import Ionicons from '@expo/vector-icons/Ionicons';
import { clsx } from 'clsx';
import { View } from 'react-native';

import { useTheme } from '@/theme/useTheme';

import { TINTS } from './tints';

export function Icon({ name, size = 20, tone = 'brand', filled }) {
  const { colors } = useTheme();
  return (
    <Ionicons
      aria-hidden
      name={filled ? name : `${name}-outline`}
      size={size}
      color={colors[tone]}
    />
  );
}

/** An icon on its tone's tint. Children, such as a number, stand in for the icon. */
export function IconBox({ icon, tone = 'brand', filled, round, children }) {
  return (
    <View
      className={clsx(
        'h-10 w-10 items-center justify-center',
        TINTS[tone],
        round ? 'rounded-full' : 'rounded-xl',
      )}
    >
      {children ?? <Icon name={icon} tone={tone} filled={filled} />}
    </View>
  );
}
