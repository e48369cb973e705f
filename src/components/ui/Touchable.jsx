import { clsx } from 'clsx';
import { useId } from 'react';
import { Pressable } from 'react-native';

import { isStrayTap } from './strayTap';

// React Native Web gives Space only to buttons, and Enter only to links that have an address.
const MISSING_KEYS = { checkbox: ' ', radio: ' ', switch: ' ', tab: ' ', link: 'Enter' };

/** The base of every control. Give it a `label` when its own text does not name it. */
export function Touchable({ label, role = 'button', disabled, className, onPress, ...props }) {
  const id = useId();

  function press(event) {
    if (!isStrayTap(id, event?.nativeEvent)) onPress(event);
  }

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
      onPress={onPress && press}
      onKeyDown={MISSING_KEYS[role] && pressOnKey}
      {...props}
    />
  );
}
