import { useState } from 'react';

import { Button, ConfirmSheet } from '@/components/ui';

export function ResetCourse({ title, onReset }) {
  const [confirming, setConfirming] = useState(false);

  return (
    <>
      <Button
        title="Reset this course"
        variant="link"
        size="small"
        onPress={() => setConfirming(true)}
      />
      <ConfirmSheet
        danger
        visible={confirming}
        title={`Reset ${title}?`}
        message="This clears its passes, scores and review questions, and can’t be undone. Your streak and your other courses stay as they are."
        confirmTitle="Reset course"
        onConfirm={onReset}
        onClose={() => setConfirming(false)}
      />
    </>
  );
}
