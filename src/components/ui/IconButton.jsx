import { clsx } from 'clsx';

import { GradientFill } from './GradientFill';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  outline: { box: 'border border-line bg-card', tone: 'ink' },
  primary: { box: 'bg-brand', tone: 'onBrand' },
  plain: { box: '', tone: 'soft' },
};

export function IconButton({
  icon,
  label,
  variant = 'outline',
  tone,
  filled,
  className,
  ...props
}) {
  const preset = VARIANTS[variant];

  return (
    <Touchable
      label={label}
      className={clsx(
        'h-11 w-11 items-center justify-center overflow-hidden rounded-full',
        preset.box,
        className,
      )}
      {...props}
    >
      {variant === 'primary' && <GradientFill />}
      <Icon name={icon} tone={tone ?? preset.tone} filled={filled} />
    </Touchable>
  );
}
