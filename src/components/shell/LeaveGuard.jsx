import { useIsFocused, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';

import { DiscardSheet } from '@/components/ui';
import { useBrowserBack, useCloseWarning } from '@/hooks/useBrowserExits';
import { goBack } from '@/utils/navigation';

/** While a screen has `unsaved` typing, every way out of it asks first. Other props reword the question. */
export function LeaveGuard({ unsaved, ...wording }) {
  const navigation = useNavigation();
  const [heldAction, setHeldAction] = useState(null);
  usePreventRemove(unsaved, ({ data }) => setHeldAction(data.action));
  useBrowserBack(useIsFocused() && unsaved && goBack);
  useCloseWarning(unsaved);

  const stay = () => setHeldAction(null);
  const leave = () => {
    stay();
    navigation.dispatch(heldAction);
  };

  return (
    <DiscardSheet {...wording} visible={heldAction !== null} onConfirm={leave} onClose={stay} />
  );
}
