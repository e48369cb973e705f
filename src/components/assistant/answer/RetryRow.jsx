import { Row } from '@/components/ui';
import { useAsk } from '@/hooks/assistant/useAsk';
import { useOnline } from '@/hooks/useOnline';

/** Stands in for an answer that failed, or was stopped before its first word. */
export function RetryRow({ answer }) {
  const { retry } = useAsk();
  const look =
    answer.status === 'failed'
      ? {
          title: 'failed – retry',
          detail: answer.problem ?? 'The answer was cut off.',
          tone: 'down',
        }
      : { title: 'Stopped', detail: 'Tap to ask again.' };

  return (
    <Row
      {...look}
      icon="refresh"
      titleTone={look.tone}
      trailing={false}
      disabled={!useOnline()}
      className="-my-3"
      onPress={() => retry(answer)}
    />
  );
}
