export function clamp(value, least, most) {
  'worklet';
  return Math.min(Math.max(value, least), most);
}
