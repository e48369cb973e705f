import { router } from 'expo-router';
import { View } from 'react-native';

import { LEVEL_DETAILS } from '@/components/preferences/levels';
import { Header, ListScreen, OfflineNotice } from '@/components/shell';
import {
  IconButton,
  Resource,
  Row,
  RowGroup,
  RowsSkeleton,
  SectionTitle,
  Skeleton,
} from '@/components/ui';
import { useActivity } from '@/hooks/learn/useActivity';
import { useStanding } from '@/hooks/learn/useStanding';

import { LevelOffer } from '../LevelOffer';
import { TodayCard } from '../progress/goal';
import { START_QUESTION } from '../start/paths';
import { StartCard } from '../start/StartCard';
import { ContinueCard } from './ContinueCard';
import { CourseRow } from './CourseRow';
import { Shortcuts } from './Shortcuts';
import { StreakButton } from './StreakButton';

const SKELETON = (
  <>
    <Skeleton className="h-48" />
    <Skeleton className="h-16" />
    <RowsSkeleton />
  </>
);

const rowsOf = ({ levels }) =>
  levels.flatMap(({ level, courses }) => [
    { key: `level:${level}`, level, courses },
    ...courses.map((course, index) => ({
      key: course.id,
      course,
      first: index === 0,
      last: index === courses.length - 1,
    })),
  ]);

function renderRow({ item: { key, level, courses, ...row } }) {
  if (!level) return <CourseRow {...row} />;
  const complete = courses.filter(({ finished }) => finished).length;
  return (
    <View className="pb-2.5 pt-4">
      <SectionTitle
        title={LEVEL_DETAILS[level].title}
        note={`${complete} of ${courses.length} complete`}
      />
    </View>
  );
}

/** The question that starts a path. It shrinks for someone who has gone on without. */
function PathOffer({ standing: { path, passed } }) {
  if (path) return null;
  return passed > 0 ? (
    <RowGroup>
      <Row
        icon="trail-sign"
        title={START_QUESTION}
        detail="Pick a path, or find your level"
        onPress={() => router.navigate('/path')}
      />
    </RowGroup>
  ) : (
    <StartCard />
  );
}

export function LearnScreen() {
  const standing = useStanding();
  const hasStudied = Object.keys(useActivity().days).length > 0;

  return (
    <ListScreen
      header={
        <Header title="Learn">
          <StreakButton />
          <IconButton
            icon="search"
            label="Search lessons and terms"
            onPress={() => router.navigate('/search')}
          />
        </Header>
      }
      notices={<OfflineNotice message="You’re offline. Courses you’ve opened still work." />}
      onRefresh={standing.refresh}
      ListHeaderComponent={
        <View className="gap-3">
          <Resource of={standing} what="the courses" skeleton={SKELETON}>
            {(data) => (
              <>
                <ContinueCard standing={data} />
                <LevelOffer standing={data} />
                <PathOffer standing={data} />
                {hasStudied && <TodayCard />}
                <Shortcuts standing={data} />
              </>
            )}
          </Resource>
        </View>
      }
      data={standing.data && rowsOf(standing.data)}
      renderItem={renderRow}
    />
  );
}
