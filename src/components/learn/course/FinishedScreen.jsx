import { Redirect, router } from 'expo-router';
import { View } from 'react-native';

import { Header, Screen } from '@/components/shell';
import { Appear, Button, Card, Icon, SectionTitle, Text } from '@/components/ui';
import { useShareText } from '@/hooks/learn/useShareText';
import { useStanding } from '@/hooks/learn/useStanding';
import { countOf, format } from '@/utils/format';
import { openTab } from '@/utils/navigation';

import { Measure } from '../diagrams/Measure';
import { FeatureStats } from '../FeatureStats';
import { LevelOffer } from '../LevelOffer';
import { coursePath } from '../routes';
import { wholePercent } from '../wording';
import { Medal } from './Medal';
import { Unavailable } from './Unavailable';

const summaryOf = ({ title, lessons, average }) =>
  [
    `I finished “${title}” on Satlight: ${countOf(lessons.length, 'lesson')}, with a quiz average of ${wholePercent(average)}.`,
    ...lessons.map((lesson) => `• ${lesson.title}`),
  ].join('\n');

function Award({ course: { icon, title, lastPassedAt, lessons, average } }) {
  const firstTime = lessons.filter(({ record }) => record.passedOnAttempt === 1).length;

  return (
    <Card variant="feature" className="items-center gap-4">
      <Medal icon={icon} />
      <View className="gap-1">
        <Text variant="eyebrow" tone="onFeatureSoft" className="text-center">
          Finished {format.date(lastPassedAt)}
        </Text>
        <Text
          variant="heading"
          tone="onFeature"
          role="heading"
          aria-level={2}
          className="text-center"
        >
          {title}
        </Text>
      </View>
      <FeatureStats
        stats={[
          [lessons.length, 'passed'],
          [firstTime, 'on the first try'],
          [wholePercent(average), 'quiz average'],
        ]}
      />
    </Card>
  );
}

export function FinishedScreen({ courseId }) {
  const standing = useStanding();
  const share = useShareText();
  const course = standing.data?.courses.find(({ id }) => id === courseId);
  if (!course) return <Unavailable resource={standing} what="course" backTo="/learn" />;
  if (!course.finished) return <Redirect href={coursePath(courseId)} />;

  const { next } = standing.data;
  const onward = next
    ? { title: 'Next course', onPress: () => router.replace(coursePath(next.course.id)) }
    : { title: 'Back to Learn', onPress: () => openTab('/learn') };

  return (
    <Screen
      header={<Header leading="close" title="Course complete" backTo="/learn" />}
      footer={
        <View className="flex-row gap-2">
          <Button
            title="Share"
            icon="share"
            variant="quiet"
            onPress={() => share(summaryOf(course))}
          />
          <Button className="flex-1" {...onward} />
        </View>
      }
    >
      <Appear>
        <Award course={course} />
      </Appear>
      <LevelOffer standing={standing.data} />
      <Appear order={1}>
        <Card className="gap-2.5">
          <SectionTitle title="What you covered" note="Best score" />
          {course.lessons.map(({ id, title, record }) => (
            <Measure key={id} label={title} text={wholePercent(record.quizScore)}>
              <Icon name="checkmark-circle" size={18} tone="up" filled />
            </Measure>
          ))}
        </Card>
      </Appear>
    </Screen>
  );
}
