import { router } from 'expo-router';

import { Header, Screen } from '@/components/shell';
import { Button, EmptyState, Resource, RowsSkeleton, Skeleton } from '@/components/ui';
import { openPaywall } from '@/utils/navigation';

const blocks = (...sizes) => sizes.map((size, index) => <Skeleton key={index} className={size} />);

export const SKELETONS = {
  course: (
    <>
      {blocks('h-8 w-2/3', 'h-4', 'h-4 w-1/2')}
      <RowsSkeleton count={6} />
    </>
  ),
  lesson: blocks('h-8 w-3/4', 'h-4', 'h-4', 'h-4 w-2/3', 'h-40', 'h-4', 'h-4 w-1/2'),
  question: blocks('h-6', 'h-6 w-2/3', 'h-14', 'h-14', 'h-14', 'h-14'),
  medal: (
    <>
      {blocks('h-64')}
      <RowsSkeleton count={3} />
    </>
  ),
};

export const unlockCourses = () => openPaywall('advancedCourses');

export function UnlockButton() {
  return <Button title="Unlock with Premium" icon="lock-open" onPress={unlockCourses} />;
}

function Reason({ resource, what, shape = what }) {
  if (resource.standing?.locked) {
    return (
      <EmptyState
        icon="lock-closed"
        title="A Premium lesson"
        message={`${resource.standing.title} is an advanced course. Any progress you’ve made in it is kept.`}
      >
        <UnlockButton />
      </EmptyState>
    );
  }
  const gone = (
    <EmptyState
      icon="school"
      title={`No such ${what}`}
      message="It may have been moved or retired. Your progress is safe."
    >
      <Button title="See all courses" onPress={() => router.dismissTo('/learn')} />
    </EmptyState>
  );
  if (resource.missing) return gone;

  return (
    <Resource of={resource} what={`this ${what}`} skeleton={SKELETONS[shape]}>
      {() => gone}
    </Resource>
  );
}

/** The page for a course or lesson that is loading, failed to load, is locked or does not exist. */
export function Unavailable({ backTo, ...reason }) {
  return (
    <Screen header={<Header title={reason.resource.standing?.title ?? 'Learn'} backTo={backTo} />}>
      <Reason {...reason} />
    </Screen>
  );
}
