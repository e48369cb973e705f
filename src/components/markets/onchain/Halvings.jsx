import { PAST_HALVINGS, subsidyAt } from '@satlight/core/halving';
import { btcToSats } from '@satlight/core/money';

import { IconBox, Row, RowGroup, Text, TitledCard } from '@/components/ui';
import { format } from '@/utils/format';

import { HalvingCountdown } from '../HalvingCountdown';

export const rewardAt = (height, options) => format.btc(btcToSats(subsidyAt(height)), options);

export function NextHalving({ halving }) {
  const { nextHeight, blockHeight } = halving;
  return (
    <TitledCard title="Next halving" note={`At block ${format.number(nextHeight)}`}>
      <HalvingCountdown detailed halving={halving} />
      <Text variant="detail">
        The new coins in each block will drop from {rewardAt(blockHeight, { unit: false })} to{' '}
        {rewardAt(nextHeight)}. The date assumes ten minutes a block, so it will drift.
      </Text>
    </TitledCard>
  );
}

export function PastHalvings({ halvings = PAST_HALVINGS }) {
  return (
    <TitledCard title="Past halvings" note="New coins per block" order={4}>
      <RowGroup bare className="-my-2">
        {halvings
          .map(({ height, at }, place) => (
            <Row
              key={height}
              leading={
                <IconBox tone="gold">
                  <Text weight="heavy" tone="gold">
                    {place + 1}
                  </Text>
                </IconBox>
              }
              title={format.date(at, 'full', { utc: true })}
              detail={`Block ${format.number(height)}`}
              value={rewardAt(height)}
            />
          ))
          .reverse()}
      </RowGroup>
    </TitledCard>
  );
}
