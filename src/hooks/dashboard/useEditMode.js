import { useState } from 'react';

import { useBackButton } from '@/hooks/useBackButton';
import { haptics } from '@/utils/haptics';

/** Edit mode, which also ends on Android's back button and when it is no longer `possible`. */
export function useEditMode(possible) {
  const [editing, setEditing] = useState(false);
  const finish = () => setEditing(false);
  if (editing && !possible) finish();
  useBackButton(editing && finish);

  function edit() {
    haptics.tap();
    setEditing(true);
  }

  return { editing, edit, finish };
}
