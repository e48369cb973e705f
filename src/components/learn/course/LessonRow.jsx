import { router } from 'expo-router';

import { Badge, Icon, IconBox, Row, Text } from '@/components/ui';
import { useToday } from '@/hooks/useClock';
import { openPaywall } from '@/utils/navigation';

import { lessonPath } from '../routes';
import { statusLine, wholePercent } from '../wording';

const MARKS = {
  started: { icon: 'play', filled: true },
  retry: { icon: 'refresh', tone: 'gold' },
  passed: { icon: 'checkmark', tone: 'up' },
};

function StatusMark({ status, number }) {
  if (status !== 'new') return <IconBox round {...MARKS[status]} />;
  return (
    <IconBox round>
      <Text variant="detail" weight="heavy" tone="brand">
        {number}
      </Text>
    </IconBox>
  );
}

export function LessonRow({ lesson, locked }) {
  const today = useToday();
  const { status, number, title, summary, record } = lesson;
  const open = () => router.navigate(lessonPath(lesson));
  const score =
    record?.attempts || record?.testedOut ? (
      <Badge title={wholePercent(record.quizScore)} tone={MARKS[status].tone} />
    ) : undefined;

  return (
    <Row
      leading={<StatusMark status={status} number={number} />}
      title={title}
      detail={locked && status === 'new' ? summary : statusLine(lesson, today)}
      trailing={locked ? <Icon name="lock-closed" size={16} tone="gold" /> : score}
      onPress={locked ? () => openPaywall('advancedCourses', open) : open}
    />
  );
}
