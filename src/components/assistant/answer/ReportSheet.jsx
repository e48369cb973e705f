import { useState } from 'react';

import { ConfirmSheet, RadioMark, Row, RowGroup } from '@/components/ui';
import { REPORT_KEPT_DAYS, REPORT_REASONS } from '@/domain/assistant/reports';
import { useReport } from '@/hooks/assistant/useThread';
import { useToast } from '@/hooks/useToast';

export function ReportSheet({ answer, onClose }) {
  const showToast = useToast();
  const [reason, setReason] = useState('wrong');
  const report = useReport(answer, () => {
    onClose();
    showToast({ message: 'Report sent. Thank you.' });
  });

  return (
    <ConfirmSheet
      title="Report this answer"
      message={`This answer and your question will be saved on Satlight’s server for ${REPORT_KEPT_DAYS} days, so that we can review them. The rest of your thread isn’t included.`}
      confirmTitle="Send report"
      loading={report.sending}
      error={report.failed && 'The report wasn’t sent. Check your connection and try again.'}
      onConfirm={() => report.send(reason)}
      onClose={onClose}
    >
      <RowGroup role="radiogroup" aria-label="What is the matter?">
        {Object.entries(REPORT_REASONS).map(([value, title]) => (
          <Row
            key={value}
            role="radio"
            aria-checked={value === reason}
            title={title}
            trailing={<RadioMark selected={value === reason} />}
            onPress={() => setReason(value)}
          />
        ))}
      </RowGroup>
    </ConfirmSheet>
  );
}
