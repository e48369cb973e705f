import { TIERS } from '@satlight/core/tiers';
import { clsx } from 'clsx';
import { useWindowDimensions, View } from 'react-native';

import { Card, Icon, Text } from '@/components/ui';
import { format } from '@/utils/format';

import { LIMITS } from './wording';

const COLUMN_WIDTHS = { free: 38, premium: 70 };
const WORDS = { true: 'Included', false: 'Not included', Infinity: 'Unlimited' };

const inWords = (allowance) => WORDS[allowance] ?? format.number(allowance);

function Allowance({ value, ...text }) {
  if (value === true) return <Icon name="checkmark" size={18} />;
  return (
    <Text variant="detail" figure {...text}>
      {value ? inWords(value) : '–'}
    </Text>
  );
}

function Line({ title, free, premium, className, ...props }) {
  const { fontScale } = useWindowDimensions();
  return (
    <View className={clsx('flex-row items-center rounded-lg py-[5px] pl-2', className)} {...props}>
      <Text variant="detail" weight="bold" tone="ink" className="flex-1">
        {title}
      </Text>
      <View className="min-w-[17%] items-center" style={{ width: COLUMN_WIDTHS.free * fontScale }}>
        {free}
      </View>
      <View
        className="min-w-[26%] items-center"
        style={{ width: COLUMN_WIDTHS.premium * fontScale }}
      >
        {premium}
      </View>
    </View>
  );
}

/** Free beside Premium, with the limit that the user met picked out. */
export function TierTable({ reason }) {
  return (
    <Card flush className="p-2">
      <Line
        aria-hidden
        free={<Text variant="eyebrow">Free</Text>}
        premium={
          <Text variant="eyebrow" tone="brand">
            Premium
          </Text>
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
