import { router } from 'expo-router';
import { View } from 'react-native';

import { Button, Card, ProgressRing, Text } from '@/components/ui';
import { countOf } from '@/utils/format';

import { resumePath } from '../routes';
import { actionFor, remainderOf } from '../wording';

const lessonOffer = ({ course, lesson }) => ({
  eyebrow: `${lesson.status === 'new' ? 'Up next' : 'Continue'} · ${course.title}`,
  title: lesson.title,
  detail: `Lesson ${lesson.number} of ${course.lessons.length} · ${remainderOf(lesson)}`,
  ring: { label: 'This course', percent: course.percent },
  action: { title: actionFor(lesson), icon: 'play' },
  path: resumePath(lesson),
});

const allDone = ({ finished, passed, percent }) => ({
  eyebrow: 'Well done',
  title: finished ? 'You’ve finished every course' : 'You’ve finished every free course',
  detail: `${countOf(passed, 'lesson')} passed`,
  ring: { label: 'All courses', percent },
  action: { title: 'See your progress', icon: 'ribbon' },
  path: '/progress',
});

export function ContinueCard({ standing }) {
  const { eyebrow, title, detail, ring, action, path } = standing.next
    ? lessonOffer(standing.next)
    : allDone(standing);

  return (
    <Card variant="feature" className="gap-3">
      <View className="flex-row items-center gap-3">
        <View className="flex-1 gap-1">
          <Text variant="eyebrow" tone="onFeatureSoft">
            {eyebrow}
          </Text>
          <Text variant="title" tone="onFeature" role="heading" aria-level={2}>
            {title}
          </Text>
          <Text variant="detail" tone="onFeatureSoft">
            {detail}
          </Text>
        </View>
        <ProgressRing onFeature size={72} {...ring} />
      </View>
      <Button variant="onFeature" {...action} onPress={() => router.navigate(path)} />
    </Card>
  );
}
