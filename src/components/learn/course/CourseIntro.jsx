import { View } from 'react-native';

import { Icon, PremiumBadge, ProgressRing, Text } from '@/components/ui';
import { PASS_MARK } from '@/domain/learn/quiz';
import { countOf } from '@/utils/format';

import { wholePercent } from '../wording';

function Fact({ icon, title }) {
  return (
    <View className="flex-row items-center gap-1.5 rounded-full border border-line bg-card px-3 py-1.5">
      <Icon name={icon} size={15} tone="soft" />
      <Text variant="detail" weight="bold">
        {title}
      </Text>
    </View>
  );
}

export function CourseIntro({ course: { title, summary, percent, lessons, minutes, locked } }) {
  return (
    <>
      <View className="flex-row items-center gap-3">
        <View className="flex-1 items-start gap-1">
          {locked && <PremiumBadge />}
          <Text variant="heading" role="heading" aria-level={2}>
            {title}
          </Text>
          <Text variant="detail">{summary}</Text>
        </View>
        <ProgressRing label="Course progress" percent={percent} />
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Fact icon="book" title={countOf(lessons.length, 'lesson')} />
        <Fact icon="time" title={`${minutes} min`} />
        <Fact icon="ribbon" title={`Pass at ${wholePercent(PASS_MARK)}`} />
      </View>
    </>
  );
}
