import { clsx } from 'clsx';
import { Text as NativeText } from 'react-native';

import { useTheme } from '@/theme/useTheme';

const VARIANTS = {
  display: { size: 'text-display tracking-tight', weight: 'heavy' },
  heading: { size: 'text-heading tracking-tight', weight: 'heavy' },
  title: { size: 'text-title', weight: 'heavy' },
  subtitle: { size: 'text-subtitle', weight: 'bold' },
  body: { size: 'text-body', weight: 'medium' },
  detail: { size: 'text-detail', weight: 'medium', tone: 'soft' },
  caption: { size: 'text-caption', weight: 'medium', tone: 'soft' },
  eyebrow: { size: 'text-caption uppercase tracking-[0.6px]', weight: 'bold', tone: 'soft' },
};

const WEIGHTS = { medium: 'font-medium', bold: 'font-bold', heavy: 'font-heavy' };
const TABULAR = { fontVariant: ['tabular-nums'] };

/** `tone` names a colour token. `figure` keeps digits from shifting as they change. */
export function Text({ variant = 'body', weight, tone, figure, className, style, ...props }) {
  const { colors } = useTheme();
  const preset = VARIANTS[variant];

  return (
    <NativeText
      className={clsx(preset.size, WEIGHTS[weight ?? preset.weight], className)}
      style={[{ color: colors[tone ?? preset.tone ?? 'ink'] }, figure && TABULAR, style]}
      {...props}
    />
  );
}
