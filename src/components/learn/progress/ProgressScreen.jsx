import { router } from 'expo-router';

import { LEVEL_DETAILS } from '@/components/preferences/levels';
import { Header, Screen } from '@/components/shell';
import { Button, Card, Resource, Row, RowGroup, SectionTitle, Skeleton } from '@/components/ui';
import { useActivity } from '@/hooks/learn/useActivity';
import { useStanding } from '@/hooks/learn/useStanding';
import { format } from '@/utils/format';

import { FeatureStats } from '../featureParts';
import { resumePath } from '../routes';
import { Tally } from '../Tally';
import { actionFor, wholePercent } from '../wording';
import { ActivityCalendar } from './ActivityCalendar';
import { AnotherLook, FinishedCourses } from './listCards';
import { WeekSummary } from './WeekSummary';

const SKELETON = ['h-20', 'h-48', 'h-44'].map((size) => <Skeleton key={size} className={size} />);

function Overview({ standing }) {
  const activity = useActivity();
  const { passed, average, percent, levels, next } = standing;

  return (
    <>
      <Card variant="feature">
        <FeatureStats
          stats={[
            [format.number(activity.streak), 'day streak'],
            [format.number(passed), passed === 1 ? 'lesson passed' : 'lessons passed'],
            [wholePercent(average), 'quiz average'],
          ]}
        />
      </Card>
      {passed === 0 && next && (
        <Button
          title={actionFor(next.lesson, 'your first lesson')}
          icon="play"
          onPress={() => router.navigate(resumePath(next.lesson))}
        />
      )}
      <WeekSummary activity={activity} lessons={standing.lessons} />
      <ActivityCalendar activity={activity} />
      <Card className="gap-3">
        <SectionTitle title="By level" note={`${wholePercent(percent)} overall`} />
        {levels.map((group) => (
          <Tally
            key={group.level}
            title={LEVEL_DETAILS[group.level].title}
            count={group.passed}
            of={group.lessons.length}
          />
        ))}
      </Card>
      <AnotherLook standing={standing} />
      <RowGroup>
        <Row
          icon="planet"
          title="Mastery"
          detail="What is solid, and what is fading"
          onPress={() => router.navigate('/mastery')}
        />
      </RowGroup>
      <FinishedCourses standing={standing} />
    </>
  );
}

export function ProgressScreen() {
  const standing = useStanding();

  return (
    <Screen header={<Header title="Your progress" backTo="/learn" />} onRefresh={standing.refresh}>
      <Resource of={standing} what="the courses" skeleton={SKELETON}>
        {(data) => <Overview standing={data} />}
      </Resource>
    </Screen>
  );
}
