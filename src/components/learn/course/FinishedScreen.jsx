import { Redirect, router } from 'expo-router';
import { useRef } from 'react';
import { View } from 'react-native';

import { Header, Screen } from '@/components/shell';
import { Appear, Button, Card, Icon, Logo, SectionTitle, Text } from '@/components/ui';
import { useSharePicture, useShareText } from '@/hooks/learn/useShare';
import { useStanding } from '@/hooks/learn/useStanding';
import { countOf, format } from '@/utils/format';
import { openTab } from '@/utils/navigation';

import { Measure } from '../diagrams/Measure';
import { FeatureStats } from '../featureParts';
import { LevelOffer } from '../LevelOffer';
import { Actions } from '../quiz/Outcome';
import { coursePath } from '../routes';
import { wholePercent } from '../wording';
import { Medal, MedalTitle } from './Medal';
import { Unavailable } from './Unavailable';

const summaryOf = ({ title, lessons, average }) =>
  [
    `I finished “${title}” on Satlight: ${countOf(lessons.length, 'lesson')}, with a quiz average of ${wholePercent(average)}.`,
    ...lessons.map((lesson) => `• ${lesson.title}`),
  ].join('\n');

function Award({ course: { icon, title, lastPassedAt, lessons, average } }) {
  const firstTime = lessons.filter(({ record }) => record.passedOnAttempt === 1).length;
  const testedOut = lessons.filter(({ record }) => record.testedOut).length;

  return (
    <Card variant="feature" className="items-center gap-4">
      <Medal icon={icon} />
      <MedalTitle eyebrow={`Finished ${format.date(lastPassedAt)}`} title={title} />
      <FeatureStats
        stats={[
          [lessons.length, 'passed'],
          testedOut > 0 ? [testedOut, 'tested out'] : [firstTime, 'on the first try'],
          [wholePercent(average), 'quiz average'],
        ]}
      />
      <View className="flex-row items-center gap-2">
        <Logo size={24} />
        <Text aria-hidden weight="heavy" tone="onFeature">
          Satlight
        </Text>
      </View>
    </Card>
  );
}

export function FinishedScreen({ courseId }) {
  const standing = useStanding();
  const card = useRef(null);
  const { share, sharing } = useSharePicture(`satlight-${courseId}`);
  const shareText = useShareText();
  const course = standing.data?.courses.find(({ id }) => id === courseId);
  if (!course)
    return <Unavailable resource={standing} what="course" shape="medal" backTo="/learn" />;
  if (!course.finished) return <Redirect href={coursePath(courseId)} />;

  const { next } = standing.data;
  const onward = next
    ? { title: 'Next course', onPress: () => router.replace(coursePath(next.course.id)) }
    : { title: 'Back to Learn', onPress: () => openTab('/learn') };

  return (
    <Screen
      header={<Header leading="close" title="Course complete" backTo="/learn" />}
      footer={
        <Actions
          other={{
            title: 'Share card',
            icon: 'share',
            loading: sharing,
            onPress: () => share(card.current),
          }}
          main={onward}
        />
      }
    >
      <Appear>
        <View ref={card} collapsable={false}>
          <Award course={course} />
        </View>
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
      <Button
        title="Share as text"
        variant="link"
        size="small"
        onPress={() => shareText(summaryOf(course))}
      />
    </Screen>
  );
}
