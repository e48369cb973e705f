import { Text } from '@/components/ui';

import { BlockCard } from '../BlockCard';
import { LIVE_KINDS } from './kinds';

const TRY_IT = { title: 'Try it', icon: 'hand-left' };
const LATEST = { title: 'Latest', icon: 'pulse', tone: 'up' };

export function LiveBlock({ kind, caption }) {
  const { title, Body, feeds, handsOn } = LIVE_KINDS[kind];

  return (
    <BlockCard badge={handsOn ? TRY_IT : LATEST} title={title} market={feeds.length > 0}>
      <Body />
      <Text variant="detail">{caption}</Text>
    </BlockCard>
  );
}
