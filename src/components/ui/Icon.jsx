import Ionicons from '@expo/vector-icons/Ionicons';

import { useTheme } from '@/theme/useTheme';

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
