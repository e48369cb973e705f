import { router } from 'expo-router';

import { Icon, Text, Touchable } from '@/components/ui';
import { useActivity } from '@/hooks/learn/useActivity';
import { countOf } from '@/utils/format';

/** The flame fills in once today counts. */
export function StreakButton() {
  const { streak, days, today } = useActivity();
  if (streak === 0) return null;

  return (
    <Touchable
      label={`Streak: ${countOf(streak, 'day')}`}
      className="min-h-11 flex-row items-center gap-1.5 rounded-full border border-line bg-card px-3"
      onPress={() => router.navigate('/progress')}
    >
      <Icon name="flame" size={16} tone="gold" filled={today in days} />
      <Text variant="detail" weight="bold" tone="gold">
        {countOf(streak, 'day')}
      </Text>
    </Touchable>
  );
}
