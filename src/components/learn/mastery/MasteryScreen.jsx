import { groups, range } from 'd3-array';
import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { LEVEL_DETAILS } from '@/components/preferences/levels';
import { Header, ListScreen } from '@/components/shell';
import {
  Badge,
  Button,
  Card,
  Icon,
  Resource,
  Row,
  RowGroup,
  SectionTitle,
  Sheet,
  Skeleton,
  Text,
  TitledCard,
  Touchable,
} from '@/components/ui';
import { subjectOf, weakestOf } from '@/domain/learn/mastery';
import { useStanding } from '@/hooks/learn/useStanding';
import { useToday } from '@/hooks/useClock';
import { useCramped } from '@/hooks/useCramped';
import { countOf } from '@/utils/format';

import { FeatureStats } from '../featureParts';
import { coursePath, lessonPath, subjectReviewPath } from '../routes';
import { MASTERY, Orbit } from './Orbit';

const SKELETON = (
  <>
    <Skeleton className="mb-6 h-40" />
    {range(3).map((row) => (
      <View key={row} className="flex-row justify-around pb-6">
        {range(3).map((orbit) => (
          <Skeleton key={orbit} style={{ width: 80, height: 80, borderRadius: 40 }} />
        ))}
      </View>
    ))}
  </>
);
const ROWS_AT_FIRST = 5;
const THREE_ACROSS_FROM = 300;

function SubjectSheet({ subject, onClose }) {
  const canPractise = subject.mastery !== 'new' && !subject.locked;
  function open(path) {
    onClose();
    router.navigate(path);
  }

  return (
    <Sheet
      title={subject.title}
      footer={
        <Button
          title={canPractise ? 'Practise this subject' : 'Open the course'}
          onPress={() => open((canPractise ? subjectReviewPath : coursePath)(subject.id))}
        />
      }
      onClose={onClose}
    >
      <RowGroup>
        {subject.lessons.map((lesson) => {
          const { title, tone } = MASTERY[lesson.mastery];
          return (
            <Row
              key={lesson.id}
              title={lesson.title}
              trailing={lesson.mastery === 'new' ? undefined : <Badge title={title} tone={tone} />}
              onPress={() => open(lessonPath(lesson))}
            />
          );
        })}
      </RowGroup>
    </Sheet>
  );
}

function Summary({ subjects }) {
  const weakest = weakestOf(subjects);
  const lessons = subjects.flatMap((subject) => subject.lessons);
  const stat = (state) => [lessons.filter(({ mastery }) => mastery === state).length, state];

  return (
    <Card variant="feature" className="gap-3">
      <Text variant="eyebrow" tone="onFeatureSoft" className="text-center">
        Your {countOf(lessons.length, 'lesson')}
      </Text>
      <FeatureStats stats={['learning', 'solid', 'fading'].map(stat)} />
      <Text variant="detail" tone="onFeatureSoft" className="text-center">
        {weakest
          ? `${weakest.title} has the most to mend: ${countOf(weakest.weak, 'question')}.`
          : 'Quizzes light up the map, and reviews make it solid.'}
      </Text>
      {weakest && (
        <Button
          title="Practise what’s weak"
          icon="barbell"
          variant="onFeature"
          onPress={() => router.navigate(subjectReviewPath(weakest.id))}
        />
      )}
    </Card>
  );
}

const LEGEND = (
  <View className="pt-5">
    <TitledCard title="Each stretch of a ring is a lesson">
      {Object.values(MASTERY).map(({ title, fill, rule }) => (
        <View key={title} accessible className="flex-row gap-2">
          <Icon name="ellipse" size={16} tone={fill} filled />
          <Text variant="detail" className="flex-1">
            <Text variant="detail" weight="bold" tone="ink">
              {title}.
            </Text>{' '}
            {rule}.
          </Text>
        </View>
      ))}
    </TitledCard>
  </View>
);

/** The map, level by level, in rows of so many `across`. A level's first row has its `title`. */
const rowsOf = (subjects, across) =>
  groups(subjects, ({ level }) => level).flatMap(([level, members]) =>
    range(0, members.length, across).map((start) => ({
      key: members[start].id,
      title: start === 0 && LEVEL_DETAILS[level].title,
      subjects: members.slice(start, start + across),
    })),
  );

function MapRow({ row: { title, subjects }, across, onOpen }) {
  return (
    <View className="gap-3 pt-4">
      {title && <SectionTitle title={title} />}
      <View className="flex-row justify-center">
        {subjects.map((subject) => (
          <Touchable
            key={subject.id}
            className="items-center px-1"
            style={{ width: `${100 / across}%` }}
            onPress={() => onOpen(subject.id)}
          >
            <Orbit subject={subject} size={80} />
            <Text
              variant="detail"
              weight="bold"
              tone="ink"
              className="mt-1.5 max-w-full text-center"
            >
              {subject.title}
            </Text>
            <Text variant="caption" tone={MASTERY[subject.mastery].tone}>
              {MASTERY[subject.mastery].title}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

export function MasteryScreen() {
  const standing = useStanding();
  const today = useToday();
  const across = useCramped(THREE_ACROSS_FROM) ? 2 : 3;
  const [openId, setOpenId] = useState(null);
  const subjects = standing.data?.courses.map((course) => subjectOf(course, today)) ?? [];
  const opened = subjects.find(({ id }) => id === openId);

  return (
    <>
      <ListScreen
        header={<Header title="Mastery" backTo="/learn" />}
        onRefresh={standing.refresh}
        ListHeaderComponent={
          <View className="gap-3">
            <Resource of={standing} what="the courses" skeleton={SKELETON}>
              {() => <Summary subjects={subjects} />}
            </Resource>
          </View>
        }
        data={rowsOf(subjects, across)}
        initialNumToRender={ROWS_AT_FIRST}
        renderItem={({ item }) => <MapRow row={item} across={across} onOpen={setOpenId} />}
        ListFooterComponent={standing.data && LEGEND}
      />
      {opened && <SubjectSheet subject={opened} onClose={() => setOpenId(null)} />}
    </>
  );
}
