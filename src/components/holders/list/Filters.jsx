import { useState } from 'react';

import { Chip, ChipRow, RadioMark, Row, RowGroup, Sheet } from '@/components/ui';
import { totalsBy } from '@/domain/holders/lists';

/** A chip that opens a sheet of `options`, each `{ value, title }`. It lights up off the first. */
function PickerChip({ label, options, value, onChange }) {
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

const ORDERS = [
  { value: 'largest', title: 'Largest' },
  { value: 'smallest', title: 'Smallest' },
  { value: 'name', title: 'A to Z' },
];

/** Offers the regions and sectors that `holders` are in. */
export function Filters({ holders, choice, onChange }) {
  const picker = (field, label, options) => (
    <PickerChip
      label={label}
      options={options}
      value={choice[field]}
      onChange={(value) => onChange({ [field]: value })}
    />
  );
  const groupsOf = (field) => [
    { value: null, title: `All ${field}s` },
    ...totalsBy(holders, field).map(({ name }) => ({ value: name, title: name })),
  ];

  return (
    <ChipRow className="-my-1">
      {picker('region', 'Region', groupsOf('region'))}
      {choice.kind === 'company' && picker('sector', 'Sector', groupsOf('sector'))}
      {picker('order', 'Sort', ORDERS)}
    </ChipRow>
  );
}
