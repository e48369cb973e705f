import { clsx } from 'clsx';
import { router } from 'expo-router';
import { View } from 'react-native';

import { LEVEL_DETAILS } from '@/components/preferences/levels';
import { Header, ListScreen, OfflineNotice } from '@/components/shell';
import {
  Divider,
  Icon,
  IconButton,
  PremiumBadge,
  ProgressBar,
  Resource,
  Row,
  RowGroup,
  RowsSkeleton,
  SectionTitle,
  Skeleton,
  Text,
  Touchable,
} from '@/components/ui';
import { useActivity } from '@/hooks/learn/useActivity';
import { useStanding } from '@/hooks/learn/useStanding';
import { useCramped } from '@/hooks/useCramped';
import { countOf, format } from '@/utils/format';

import { LevelOffer } from '../LevelOffer';
import { TodayCard } from '../progress/goal';
import { coursePath } from '../routes';
import { START_QUESTION } from '../start/paths';
import { StartCard } from '../start/StartCard';
import { wholePercent } from '../wording';
import { ContinueCard } from './ContinueCard';
import { Shortcuts } from './Shortcuts';

/** The flame fills in once today counts. */
function StreakButton() {
  const { streak, days, today } = useActivity();
  const cramped = useCramped();
  if (streak === 0) return null;

  return (
    <Touchable
      label={`Streak: ${countOf(streak, 'day')}`}
      className="min-h-11 flex-row items-center gap-1.5 rounded-full border border-line bg-card px-3"
      onPress={() => router.navigate('/progress')}
    >
      <Icon name="flame" size={16} tone="gold" filled={days[today] > 0} />
      <Text variant="detail" weight="bold" tone="gold">
        {cramped ? format.number(streak) : countOf(streak, 'day')}
      </Text>
    </Touchable>
  );
}

/** One slice of its level's card. The list draws rows one by one, so each has its part of the border. */
function CourseRow({ course, first, last }) {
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
