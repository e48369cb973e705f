import { clsx } from 'clsx';
import { Pressable } from 'react-native';

/** The base of every control. Give it a `label` when its own text does not name it. */
export function Touchable({ label, role = 'button', disabled, className, ...props }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      className={clsx('active:pressed', disabled && 'opacity-50', className)}
      {...props}
    />
  );
}
