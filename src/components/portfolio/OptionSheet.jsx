import { RadioMark, Row, RowGroup, Sheet } from '@/components/ui';

/** One of a list. Each option has a `value`, and a Row's props. */
function OptionList({ label, options, value: chosen, onChange }) {
  return (
    <RowGroup role="radiogroup" aria-label={label}>
      {options.map(({ value, ...row }, index) => (
        <Row
          key={index}
          role="radio"
          aria-checked={value === chosen}
          trailing={<RadioMark selected={value === chosen} />}
          onPress={() => onChange(value)}
          {...row}
        />
      ))}
    </RowGroup>
  );
}

/** The same in a sheet, which a choice closes. Children go above the list. */
export function OptionSheet({ options, value, onChange, children, ...sheet }) {
  function choose(chosen) {
    onChange(chosen);
    sheet.onClose();
  }
  return (
    <Sheet {...sheet}>
      {children}
      <OptionList label={sheet.title} options={options} value={value} onChange={choose} />
    </Sheet>
  );
}
