import { useState } from 'react';

import { Chip, RadioMark, Row, RowGroup, Sheet } from '@/components/ui';

/** A chip that opens a sheet of `options`, each `{ value, title }`. It lights up off the first. */
export function PickerChip({ label, options, value, onChange }) {
  const [open, setOpen] = useState(false);
  const title = options.find((option) => option.value === value)?.title ?? value;

  const choose = (option) => {
    setOpen(false);
    onChange(option.value);
  };

  return (
    <>
      <Chip
        title={title}
        label={`${label}: ${title}`}
        iconAfter="chevron-down"
        accent={value !== options[0].value}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={open} title={label} onClose={() => setOpen(false)}>
        <RowGroup role="radiogroup" aria-label={label}>
          {options.map((option) => (
            <Row
              key={option.title}
              role="radio"
              aria-checked={option.value === value}
              title={option.title}
              trailing={<RadioMark selected={option.value === value} />}
              onPress={() => choose(option)}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}
