import { clsx } from 'clsx';
import { router } from 'expo-router';
import { View } from 'react-native';

import { Divider, PremiumBadge, ProgressBar, Row } from '@/components/ui';
import { countOf } from '@/utils/format';

import { coursePath } from '../routes';
import { wholePercent } from '../wording';

/** One slice of its level's card. The list draws rows one by one, so each has its part of the border. */
export function CourseRow({ course, first, last }) {
  const { id, title, icon, lessons, minutes, percent, average, finished, locked } = course;
  const extent = finished ? `quiz average ${wholePercent(average)}` : `${minutes} min`;

  return (
    <View
      className={clsx(
        'border-x border-line bg-card px-4 pb-3',
        first && 'rounded-t-card border-t',
        last && 'rounded-b-card border-b',
      )}
    >
      {!first && <Divider />}
      <Row
        icon={finished ? 'checkmark-done' : icon}
        tone={finished ? 'up' : locked ? 'gold' : 'brand'}
        title={title}
        detail={`${countOf(lessons.length, 'lesson')} · ${extent}`}
        value={locked ? undefined : wholePercent(percent)}
        trailing={locked && <PremiumBadge />}
        onPress={() => router.navigate(coursePath(id))}
      />
      <ProgressBar label={title} percent={percent} />
    </View>
  );
}
