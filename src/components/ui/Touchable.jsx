import { clsx } from 'clsx';
import { Pressable } from 'react-native';

import { useSingleTap } from './useSingleTap';

// React Native Web gives Space only to buttons, and Enter only to links that have an address.
const MISSING_KEYS = { checkbox: ' ', radio: ' ', switch: ' ', tab: ' ', link: 'Enter' };

/**
 * The base of every control. Give it a `label` when its own text does not name it. A double tap
 * presses it once, unless it is `repeatable`, as a stepper is.
 */
export function Touchable({
  label,
  role = 'button',
  disabled,
  repeatable,
  className,
  onPress,
  ...props
}) {
  const tap = useSingleTap(onPress, { repeatable });

  function pressOnKey(event) {
    if (disabled || event.target !== event.currentTarget || event.key !== MISSING_KEYS[role])
      return;
    event.preventDefault();
    if (!event.repeat) onPress?.(event);
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      className={clsx('active:pressed', disabled && 'opacity-50', className)}
      onKeyDown={MISSING_KEYS[role] && pressOnKey}
      {...tap}
      {...props}
    />
  );
}
