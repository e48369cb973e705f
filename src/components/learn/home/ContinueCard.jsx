import { router } from 'expo-router';

import { Button, Card } from '@/components/ui';
import { countOf } from '@/utils/format';

import { FeatureProgress } from '../featureParts';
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
  const { action, path, ...progress } = standing.next
    ? lessonOffer(standing.next)
    : allDone(standing);

  return (
    <Card variant="feature" className="gap-3">
      <FeatureProgress {...progress} />
      <Button variant="onFeature" {...action} onPress={() => router.navigate(path)} />
    </Card>
  );
}
