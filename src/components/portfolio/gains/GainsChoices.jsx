import { useState } from 'react';

import { CurrencySheet } from '@/components/preferences/CurrencySheet';
import { Chip, ChipRow } from '@/components/ui';
import { YEAR_STARTS } from '@/domain/gains/report';
import { useLedger } from '@/hooks/portfolio/useLedger';
import { useSettings } from '@/hooks/useSettings';
import { format } from '@/utils/format';

import { OptionSheet } from '../OptionSheet';

const METHODS = [
  {
    value: 'average',
    title: 'Average cost',
    detail: 'Every coin cost the same, as in your portfolio',
  },
  { value: 'fifo', title: 'FIFO', detail: 'The oldest coins are sold first' },
  { value: 'lifo', title: 'LIFO', detail: 'The newest coins are sold first' },
  { value: 'hifo', title: 'HIFO', detail: 'The dearest coins are sold first' },
  { value: 'uk', title: 'UK rules', detail: 'The same day, the next 30 days, then the pool' },
];

const SCOPES = [
  { value: false, title: 'All places together', detail: 'A sale can use coins kept anywhere' },
  { value: true, title: 'Within each place', detail: 'As Germany asks, and the US from 2025' },
];

const WHERE = {
  '01-01': 'Most countries',
  '03-01': 'South Africa',
  '04-01': 'India and New Zealand',
  '04-06': 'The United Kingdom',
  '07-01': 'Australia',
};

const UK = { yearStart: '04-06', currency: 'GBP', perPlace: false };

const titleIn = (options, chosen) => options.find(({ value }) => value === chosen).title;
const dayText = (start) => format.date(`2001-${start}`, 'day');

export const methodText = ({ method, perPlace }) =>
  `${titleIn(METHODS, method)}${perPlace ? ' within each place' : ''}`;

export const spanText = ({ from, to }) => `${format.date(from)} to ${format.date(to)}`;

/** A chip for each of the report's choices, and its sheet. Those left as `usual` wait behind More. */
export function GainsChoices({ years, year, chooseYear, choices, choose }) {
  const { places } = useLedger();
  const own = useSettings().currency;
  const [open, setOpen] = useState(null);
  const [showsAll, setShowsAll] = useState(false);
  const close = () => setOpen(null);

  const sheets = [
    {
      title: 'Tax year',
      shown: year.name,
      options: years.map((each) => ({
        value: each.year,
        title: each.name,
        detail: spanText(each),
      })),
      value: year.year,
      onChange: chooseYear,
    },
    {
      title: 'Method',
      shown: titleIn(METHODS, choices.method),
      options: METHODS,
      value: choices.method,
      onChange: (method) => choose({ method, ...(method === 'uk' && UK) }),
    },
    { title: 'Currency', shown: choices.currency, usual: choices.currency === own },
    {
      title: 'Year starts',
      shown: `From ${dayText(choices.yearStart)}`,
      options: YEAR_STARTS.map((value) => ({ value, title: dayText(value), detail: WHERE[value] })),
      value: choices.yearStart,
      usual: choices.yearStart === YEAR_STARTS[0],
      onChange: (yearStart) => choose({ yearStart }),
    },
    places.length > 0 &&
      choices.method !== 'uk' && {
        title: 'Match coins',
        shown: titleIn(SCOPES, choices.perPlace),
        options: SCOPES,
        value: choices.perPlace,
        usual: !choices.perPlace,
        onChange: (perPlace) => choose({ perPlace }),
      },
  ].filter(Boolean);
  const chips = sheets.filter(({ usual }) => showsAll || !usual);
  const { shown, usual, ...sheet } = sheets.find(({ title }) => title === open) ?? {};

  return (
    <ChipRow>
      {chips.map(({ title, shown }, index) => (
        <Chip
          key={title}
          title={shown}
          label={`${title}, ${shown}`}
          accent={index === 0}
          iconAfter="chevron-down"
          onPress={() => setOpen(title)}
        />
      ))}
      {chips.length < sheets.length && (
        <Chip title="More" label="More choices" onPress={() => setShowsAll(true)} />
      )}
      {sheet.options && <OptionSheet {...sheet} onClose={close} />}
      <CurrencySheet
        visible={open === 'Currency'}
        value={choices.currency}
        onChange={(currency) => choose({ currency })}
        onClose={close}
      />
    </ChipRow>
  );
}
