import { ChipRow } from '@/components/ui';
import { totalsBy } from '@/domain/holdings/lists';

import { PickerChip } from './PickerChip';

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
