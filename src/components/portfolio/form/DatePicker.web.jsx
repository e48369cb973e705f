import { useTheme } from '@/theme/useTheme';

/** The browser's own date or time input, which shows over its parent while it has the focus. */
export function DatePicker({ mode = 'date', label, value, min, max = '9999-12-31', onChange }) {
  const isTime = mode === 'time';
  const { scheme } = useTheme();
  return (
    <input
      {...(isTime ? { value: value?.slice(0, 5) ?? '' } : { value, min, max, required: true })}
      type={mode}
      aria-label={label}
      className="absolute -inset-px h-[calc(100%+2px)] w-[calc(100%+2px)] rounded-control border border-brand bg-card pl-4 pr-2 font-medium text-[17px] text-ink opacity-0 outline-none focus-within:opacity-100"
      style={{ colorScheme: scheme }}
      onClick={(event) => event.currentTarget.showPicker()}
      onChange={({ target }) =>
        onChange(isTime ? (target.value && `${target.value}:00`) || null : target.value)
      }
    />
  );
}
