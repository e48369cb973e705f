import { parseTyped, toTyped } from '@satlight/core/numbers';
import Big from 'big.js';
import { useState } from 'react';
import { View } from 'react-native';

import { Field, IconButton } from '@/components/ui';
import { clamp } from '@/domain/clamp';
import { DECIMAL_MARK, format } from '@/utils/format';

const write = (number) => format.number(number, { maxDecimals: 2 });

function numberIn(text, { min, max }) {
  const number = parseTyped(text, DECIMAL_MARK)?.toNumber();
  return number >= min && number <= max ? number : undefined;
}

function Stepper({ field: { label, initial, min, max, step }, text, value, onChange }) {
  const move = (by) => {
    const moved = Big(value ?? initial)
      .plus(by)
      .toNumber();
    onChange(toTyped(clamp(moved, min, max), DECIMAL_MARK));
  };

  return (
    <Field
      label={label}
      value={text}
      inputMode="decimal"
      maxLength={14}
      selectTextOnFocus
      error={value === undefined && `Enter a number from ${write(min)} to ${write(max)}.`}
      onChangeText={onChange}
      trailing={
        <View className="flex-row">
          <IconButton
            repeatable
            variant="plain"
            tone="brand"
            icon="remove-circle"
            label={`Lower: ${label}`}
            onPress={() => move(-step)}
          />
          <IconButton
            repeatable
            variant="plain"
            tone="brand"
            icon="add-circle"
            label={`Raise: ${label}`}
            onPress={() => move(step)}
          />
        </View>
      }
    />
  );
}

/**
 * Numbers to type or step through, each `{ label, initial, min, max, step }`. While all are in
 * range, `children(...values)` draws the result.
 */
export function Calculator({ fields, children }) {
  const [typed, setTyped] = useState({});
  const texts = fields.map(({ label, initial }) => typed[label] ?? toTyped(initial, DECIMAL_MARK));
  const values = texts.map((text, index) => numberIn(text, fields[index]));

  return (
    <>
      {fields.map((field, index) => (
        <Stepper
          key={field.label}
          field={field}
          text={texts[index]}
          value={values[index]}
          onChange={(text) => setTyped({ ...typed, [field.label]: text })}
        />
      ))}
      {!values.includes(undefined) && children(...values)}
    </>
  );
}
