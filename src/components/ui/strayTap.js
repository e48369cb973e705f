const DOUBLE_TAP_MS = 300;
const DOUBLE_TAP_DISTANCE = 30;

let last = {};

/**
 * Whether a press is the second half of a double tap that began on another control. It would
 * otherwise press whatever the first half put under the finger.
 */
export function isStrayTap(controlId, { detail, timestamp, pageX, pageY } = {}) {
  // A browser counts clicks in `detail`. A phone gives a `timestamp` instead.
  const isSecond =
    detail === 2 ||
    (timestamp - last.timestamp < DOUBLE_TAP_MS &&
      Math.hypot(pageX - last.pageX, pageY - last.pageY) < DOUBLE_TAP_DISTANCE);
  const stray = isSecond && controlId !== last.controlId;
  last = { controlId, timestamp, pageX, pageY };
  return stray;
}
