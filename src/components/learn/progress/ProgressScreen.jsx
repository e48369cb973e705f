import { router } from 'expo-router';

import { LEVEL_DETAILS } from '@/components/preferences/levels';
import { Header, Screen } from '@/components/shell';
import { Button, Card, Resource, SectionTitle, Skeleton } from '@/components/ui';
import { useActivity } from '@/hooks/learn/useActivity';
import { useStanding } from '@/hooks/learn/useStanding';
import { format } from '@/utils/format';

import { FeatureStats } from '../FeatureStats';
import { resumePath } from '../routes';
import { ShareOfLessons } from '../ShareOfLessons';
import { verbFor, wholePercent } from '../wording';
import { ActivityCalendar } from './ActivityCalendar';
import { AnotherLook } from './AnotherLook';
import { FinishedCourses, StrongestAndWeakest } from './CourseResults';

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
      <ActivityCalendar activity={activity} />
      <Card className="gap-3">
        <SectionTitle title="By level" note={`${wholePercent(percent)} overall`} />
        {levels.map((group) => (
          <ShareOfLessons key={group.level} title={LEVEL_DETAILS[group.level].title} of={group} />
        ))}
      </Card>
      <AnotherLook standing={standing} />
      <StrongestAndWeakest standing={standing} />
      <FinishedCourses standing={standing} />
      {passed === 0 && next && (
        <Button
          title={`${verbFor(next.lesson)} your first lesson`}
          variant="quiet"
          onPress={() => router.navigate(resumePath(next.lesson))}
        />
      )}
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
