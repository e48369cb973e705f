import { clsx } from 'clsx';
import { Pressable } from 'react-native';

// React Native Web gives Space only to buttons, and Enter only to links that have an address.
const MISSING_KEYS = { checkbox: ' ', radio: ' ', switch: ' ', tab: ' ', link: 'Enter' };

/** The base of every control. Give it a `label` when its own text does not name it. */
export function Touchable({ label, role = 'button', disabled, className, ...props }) {
  function pressOnKey(event) {
    if (disabled || event.target !== event.currentTarget || event.key !== MISSING_KEYS[role])
      return;
    event.preventDefault();
    if (!event.repeat) props.onPress?.(event);
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      className={clsx('active:pressed', disabled && 'opacity-50', className)}
      onKeyDown={MISSING_KEYS[role] && pressOnKey}
      {...props}
    />
  );
}
