import { clsx } from 'clsx';
import { useId } from 'react';
import { Pressable } from 'react-native';

const DOUBLE_TAP_MS = 400;
const DOUBLE_TAP_DISTANCE = 30;

// Shared by all controls, as the second tap lands on whatever the first put under the finger.
let last = {};
let touchedAt;

const noteTouch = ({ timeStamp }) => (touchedAt = timeStamp);

function isSecondTap({ detail, timestamp = touchedAt, pageX, pageY } = {}, id, repeatable) {
  // A browser counts a mouse's clicks in `detail`. Touches must be timed, there as on a phone.
  const isSecond =
    detail > 1 ||
    (timestamp - last.timestamp < DOUBLE_TAP_MS &&
      Math.hypot(pageX - last.pageX, pageY - last.pageY) < DOUBLE_TAP_DISTANCE);
  const isRepeat = repeatable && id === last.id;
  last = { id, timestamp, pageX, pageY };
  touchedAt = undefined;
  return isSecond && !isRepeat;
}

/** The props that make a Pressable call `onPress` for every tap but the second of a double tap. */
export function useSingleTap(onPress, { repeatable } = {}) {
  const id = useId();
  const press = (event) => {
    if (!isSecondTap(event?.nativeEvent, id, repeatable)) onPress(event);
  };
  return { onTouchEnd: noteTouch, onPress: onPress && press };
}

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
