import { clsx } from 'clsx';
import { View } from 'react-native';

import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * One of a few. `options` are `{ value, title, label?, disabled? }`. Beside other content it must be
 * `snug`: on a phone, options that grow would take the whole row. `even` gives a short title as much
 * room as a long one. A `flat` one has no track, which leaves all the width to its options.
 */
export function Segmented({ label, options, value, onChange, snug, even, flat, className }) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={clsx(
        'flex-row',
        !flat && 'rounded-control border border-track bg-tint px-1',
        className,
      )}
    >
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={selected}
            disabled={option.disabled}
            className={clsx(
              'min-h-11 shrink py-1',
              snug ? 'min-w-[49px]' : 'grow',
              even && 'basis-0',
              flat && 'min-w-11 px-0.5',
            )}
            onPress={() => onChange(option.value)}
          >
            <View
              className={clsx(
                'grow items-center justify-center rounded-[11px]',
                snug ? 'px-2' : 'px-0.5',
                selected && (flat ? 'border border-brandLine bg-tint' : 'bg-raised'),
              )}
            >
              <Text
                variant="detail"
                weight="bold"
                tone={selected ? 'ink' : 'soft'}
                className="text-center"
              >
                {option.title}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
