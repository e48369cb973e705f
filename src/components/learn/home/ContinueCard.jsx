import { router } from 'expo-router';

import { Button, Card, Icon, Text, Touchable } from '@/components/ui';
import { countOf } from '@/utils/format';

import { FeatureProgress } from '../featureParts';
import { resumePath } from '../routes';
import { describeStep, PATH_DETAILS } from '../start/paths';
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

/** The way into the learner's path. It names a step that is no lesson, which the card would pass over. */
function PathLink({ path: { id, steps, done, next } }) {
  const title = next?.taskId ? `To do: ${describeStep(next).title}` : 'Your path';
  return (
    <Touchable
      className="-mb-3 -mt-2 min-h-11 flex-row items-center gap-2 py-1"
      onPress={() => router.navigate('/path')}
    >
      <Icon name={PATH_DETAILS[id].icon} size={17} tone="featureGold" />
      <Text variant="detail" weight="bold" tone="onFeature" className="flex-1">
        {next ? title : 'Path complete'}
      </Text>
      <Text variant="detail" tone="onFeatureSoft" figure>
        {done} of {steps.length}
      </Text>
      <Icon name="chevron-forward" size={16} tone="onFeatureSoft" />
    </Touchable>
  );
}

export function ContinueCard({ standing }) {
  const { action, path, ...progress } = standing.next
    ? lessonOffer(standing.next)
    : allDone(standing);

  return (
    <Card variant="feature" className="gap-3">
      <FeatureProgress {...progress} />
      <Button variant="onFeature" {...action} onPress={() => router.navigate(path)} />
      {standing.path && <PathLink path={standing.path} />}
    </Card>
  );
}
