import { TIERS } from '@satlight/core/tiers';
import { clsx } from 'clsx';
import { sort } from 'd3-array';
import { View } from 'react-native';

import { Card, Icon, IconBox, Text } from '@/components/ui';
import { format } from '@/utils/format';

import { FEATURES, LIMITS } from './wording';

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

const ledBy = (reason, rows) => sort(rows, ({ key }) => key !== reason);

function TierTable({ reason }) {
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
        {ledBy(reason, LIMITS).map(({ key, title }) => (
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

function FeatureList({ reason }) {
  return (
    <Card flush role="list" aria-label="Only in Premium" className="p-2">
      {ledBy(reason, FEATURES).map(({ key, icon, title, detail }) => (
        <View
          key={key}
          accessible
          role="listitem"
          className={clsx(
            'flex-row items-center gap-3 rounded-xl px-2 py-1.5',
            key === reason && 'bg-tint',
          )}
        >
          <IconBox icon={icon} tone="gold" />
          <View className="flex-1">
            <Text variant="detail" weight="bold" tone="ink">
              {title}
            </Text>
            <Text variant="detail">{detail}</Text>
          </View>
        </View>
      ))}
    </Card>
  );
}

/** What Premium holds, in two cards. The first leads with what the user just tried. */
export function Benefits({ reason }) {
  const metLimit = LIMITS.some(({ key }) => key === reason);
  const [First, Second] = metLimit ? [TierTable, FeatureList] : [FeatureList, TierTable];
  return (
    <>
      <First reason={reason} />
      <Second />
    </>
  );
}
