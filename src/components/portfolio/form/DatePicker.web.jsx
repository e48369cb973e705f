import { useTheme } from '@/theme/useTheme';

/** The browser's own date input, which shows over its parent while it has the focus. */
export function DatePicker({ label, onChange, max = '9999-12-31', ...input }) {
  const { scheme } = useTheme();
  return (
    <input
      {...input}
      required
      type="date"
      max={max}
      aria-label={label}
      className="absolute -inset-px h-[calc(100%+2px)] w-[calc(100%+2px)] rounded-control border border-brand bg-card pl-4 pr-2 font-medium text-[17px] text-ink opacity-0 outline-none focus-within:opacity-100"
      style={{ colorScheme: scheme }}
      onClick={(event) => event.currentTarget.showPicker()}
      onChange={(event) => onChange(event.target.value)}
    />
  );
}
