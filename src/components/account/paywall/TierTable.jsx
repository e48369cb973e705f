import { TIERS } from '@satlight/core/tiers';
import { clsx } from 'clsx';
import { View } from 'react-native';

import { Card, Icon, Text } from '@/components/ui';
import { format } from '@/utils/format';

import { LIMITS } from './wording';

const WORDS = { true: 'Included', false: 'Not included', Infinity: 'Unlimited' };

const inWords = (allowance) => WORDS[allowance] ?? format.number(allowance);

/** Its text grows only so far, so that the columns stay in line on a small phone. */
function Cell(props) {
  return <Text maxFontSizeMultiplier={1.2} {...props} />;
}

function Allowance({ value, ...text }) {
  if (value === true) return <Icon name="checkmark" size={18} />;
  return (
    <Cell variant="detail" figure {...text}>
      {value ? inWords(value) : '–'}
    </Cell>
  );
}

function Line({ title, free, premium, className, ...props }) {
  return (
    <View className={clsx('flex-row items-center rounded-lg py-[5px] pl-2', className)} {...props}>
      <Text variant="detail" weight="bold" tone="ink" className="flex-1">
        {title}
      </Text>
      <View className="min-w-[15%] items-center">{free}</View>
      <View className="min-w-[29%] items-center">{premium}</View>
    </View>
  );
}

/** Free beside Premium, with the limit that the user met picked out. */
export function TierTable({ reason }) {
  return (
    <Card flush className="p-2">
      <Line
        aria-hidden
        free={<Cell variant="eyebrow">Free</Cell>}
        premium={
          <Cell variant="eyebrow" tone="brand">
            Premium
          </Cell>
        }
      />
      <View role="list">
        {LIMITS.map(({ key, title }) => (
          <Line
            key={key}
            accessible
            role="listitem"
            aria-label={`${title}. Free: ${inWords(TIERS.free[key])}. Premium: ${inWords(TIERS.premium[key])}.`}
            title={title}
            free={<Allowance value={TIERS.free[key]} />}
            premium={<Allowance value={TIERS.premium[key]} weight="bold" tone="brand" />}
            className={key === reason && 'bg-tint'}
          />
        ))}
      </View>
    </Card>
  );
}
