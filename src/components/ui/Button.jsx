import { clsx } from 'clsx';
import { ActivityIndicator } from 'react-native';

import { useTheme } from '@/theme/useTheme';

import { GradientFill } from './GradientFill';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { box: 'bg-brand', tone: 'onBrand' },
  quiet: { box: 'bg-tint', tone: 'brand' },
  danger: { box: 'bg-downTint', tone: 'down' },
  onFeature: { box: 'bg-onFeature', tone: 'featureInk' },
  link: { box: '', tone: 'brand' },
};

const SIZES = {
  regular: { box: 'min-h-12', text: 'body', icon: 18 },
  small: { box: 'min-h-11 min-w-11', text: 'detail', icon: 16 },
};

export function Button({
  title,
  variant = 'primary',
  size = 'regular',
  icon,
  iconAfter,
  loading,
  disabled,
  className,
  ...props
}) {
  const { colors } = useTheme();
  const { box, tone } = VARIANTS[variant];
  const scale = SIZES[size];

  return (
    <Touchable
      disabled={disabled || loading}
      aria-busy={loading}
      className={clsx(
        'flex-row items-center justify-center gap-2 overflow-hidden rounded-control',
        variant !== 'link' && 'px-4 py-2',
        box,
        scale.box,
        className,
      )}
      {...props}
    >
      {variant === 'primary' && <GradientFill />}
      {loading && <ActivityIndicator aria-hidden color={colors[tone]} />}
      {icon && !loading && <Icon name={icon} size={scale.icon} tone={tone} />}
      <Text variant={scale.text} weight="bold" tone={tone} className="shrink text-center">
        {title}
      </Text>
      {iconAfter && <Icon name={iconAfter} size={scale.icon} tone={tone} />}
    </Touchable>
  );
}
