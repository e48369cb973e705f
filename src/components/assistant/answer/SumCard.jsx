import { parseTyped, toTyped } from '@satlight/core/numbers';
import {
  amountSchema,
  asLength,
  missingAmount,
  printAmount,
  workOut,
  yearsIn,
} from '@satlight/core/sumCards';
import { useState } from 'react';
import { View } from 'react-native';

import { Button, Card, Field, IconButton, Segmented, Text } from '@/components/ui';
import { DECIMAL_MARK, format } from '@/utils/format';

const SUFFIXES = { btc: 'BTC', percent: '%', times: '×', vbytes: 'vB', feeRate: 'sat/vB' };
const TONES = { 1: 'up', '-1': 'down' };

const capitalised = (word) => word[0].toUpperCase() + word.slice(1);

/** `onChange` gets the amount, undefined for an empty field, or NaN for what is not an amount. */
function AmountField({ input: { label, unit }, value, currency, onChange }) {
  const [timeUnit] = useState(() => unit === 'years' && asLength(value ?? 1).unit);
  const scale = timeUnit ? yearsIn(1, timeUnit) : 1;
  const [text, setText] = useState(() =>
    value ? toTyped(Number((value / scale).toFixed(8)), DECIMAL_MARK) : '',
  );
  const suffix = { ...SUFFIXES, money: currency, years: `${timeUnit}s` }[unit];

  function change(typed) {
    const amount = Number(parseTyped(typed, DECIMAL_MARK)) * scale;
    setText(typed);
    onChange(/[^0\s.,]/.test(typed) ? (amountSchema.safeParse(amount).data ?? NaN) : undefined);
  }

  return (
    <Field
      label={suffix ? `${label} (${suffix})` : label}
      value={text}
      inputMode="decimal"
      maxLength={20}
      selectTextOnFocus
      error={Number.isNaN(value) && 'Enter a number above 0.'}
      className="grow basis-28 justify-end"
      onChangeText={change}
    />
  );
}

/** The inputs that were read, or with `all` every one. A field that the user empties stays. */
function Amounts({ inputs, values, wanted, all, onChange, currency }) {
  return (
    <View className="flex-row flex-wrap gap-2">
      {Object.entries(inputs)
        .filter(([name, { unit }]) => unit && (all || name in values || name === wanted))
        .map(([name, input]) => (
          <AmountField
            key={name}
            input={input}
            value={values[name]}
            currency={currency}
            onChange={(value) => onChange({ ...values, [name]: value })}
          />
        ))}
    </View>
  );
}

function Rows({ input: { types, fields }, rows, onChange, ...shared }) {
  const options = Object.entries(types).map(([value, title]) => ({ value, title }));
  const replace = (index, ...others) =>
    onChange(rows.flatMap((row, at) => (at === index ? others : row)));

  return (
    <>
      {rows.map((row, index) => (
        // The count is in the key so that a removed row's text does not stay in its neighbour's fields.
        <View
          key={`${index} of ${rows.length}`}
          role="group"
          aria-label={`Step ${index + 1}`}
          className="gap-2"
        >
          <View className="flex-row items-center gap-2">
            <Segmented
              label="Kind"
              className="flex-1"
              options={options}
              value={row.type}
              onChange={(type) => replace(index, { ...row, type })}
            />
            {rows.length > 1 && (
              <IconButton
                variant="plain"
                icon="trash"
                label={`Remove step ${index + 1}`}
                onPress={() => replace(index)}
              />
            )}
          </View>
          <Amounts
            {...shared}
            inputs={fields}
            values={row}
            wanted={Object.keys(fields).at(-1)}
            onChange={(changed) => replace(index, changed)}
          />
        </View>
      ))}
      {shared.all && (
        <Button
          title="Add a step"
          icon="add"
          variant="quiet"
          size="small"
          onPress={() => onChange([...rows, { type: options[0].value }])}
        />
      )}
    </>
  );
}

function Results({ results: [main, ...others], currency }) {
  if (!main) return <Text variant="detail">Fill in or check the figures to see the result.</Text>;
  const print = (result) => printAmount(result, format, currency);

  return (
    <View role="status" className="gap-1">
      <Text variant="caption">{main.label}</Text>
      <Text
        variant="title"
        figure
        tone={main.unit === 'gain' ? TONES[Math.sign(main.value)] : undefined}
      >
        {print(main)}
      </Text>
      {others.map((result) => (
        <View key={result.name} className="flex-row justify-between gap-3">
          <Text variant="detail" className="flex-1">
            {result.label}
          </Text>
          <Text variant="detail" weight="bold" tone="ink" figure>
            {print(result)}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** A sum with its inputs as they were read. Changing one works it out again, here on the phone. */
export function SumCard({ sum, card: { args: saved, currency, corrected }, onCorrect }) {
  const [args, setArgs] = useState(saved);
  const [all, setAll] = useState(false);
  const amountsIn = (values) =>
    Object.values(values).flatMap((value) =>
      Array.isArray(value) ? value.flatMap(amountsIn) : value,
    );
  const isReadable = (values) => !amountsIn(values).some(Number.isNaN);
  const hasMore = Object.entries(sum.inputs).some(([name, { types }]) => types || !(name in args));

  function change(changed) {
    setArgs(changed);
    if (isReadable(changed)) onCorrect(changed);
  }

  return (
    <Card variant="tint" role="group" aria-label="Sum" className="gap-3">
      <Results results={isReadable(args) ? workOut(sum, args) : []} currency={currency} />
      <Text variant="caption" className="border-t border-brandLine pt-3">
        {corrected
          ? 'Worked out from your changes. The text above has the first figures.'
          : 'This is how I read your figures. Change any of them.'}
      </Text>
      {Object.entries(sum.inputs).map(([name, input]) => {
        const set = (value) => change({ ...args, [name]: value });
        if (input.types)
          return (
            <Rows
              key={name}
              input={input}
              rows={args[name] ?? [{ type: Object.keys(input.types)[0] }]}
              all={all}
              currency={currency}
              onChange={set}
            />
          );
        const options = input.options?.map((value) => ({ value, title: capitalised(value) }));
        return (
          options && (
            <Segmented
              key={name}
              label={input.label}
              options={options}
              value={args[name]}
              onChange={set}
            />
          )
        );
      })}
      <Amounts
        inputs={sum.inputs}
        values={args}
        wanted={missingAmount(sum, args)}
        all={all}
        currency={currency}
        onChange={change}
      />
      {hasMore && !all && (
        <Button
          title="Add a figure"
          variant="link"
          size="small"
          className="-my-2 self-start"
          onPress={() => setAll(true)}
        />
      )}
    </Card>
  );
}
