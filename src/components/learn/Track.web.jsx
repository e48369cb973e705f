import { useTheme } from '@/theme/useTheme';

// The slider library's web version takes no keyboard and tells a screen reader no value.
export function Track({ label, spoken, at, last, onChange }) {
  const { colors, scheme } = useTheme();
  return (
    <input
      type="range"
      aria-label={label}
      aria-valuetext={spoken}
      style={{ flex: 1, minWidth: 0, height: 44, accentColor: colors.brand, colorScheme: scheme }}
      max={last}
      value={at}
      onChange={({ target }) => onChange(target.valueAsNumber)}
    />
  );
}
