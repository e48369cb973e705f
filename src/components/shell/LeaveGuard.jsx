import { useIsFocused, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';

import { ConfirmSheet } from '@/components/ui';
import { useBrowserBack, useCloseWarning } from '@/hooks/useBrowserExits';
import { goBack } from '@/utils/navigation';

/** While a screen has `unsaved` typing, every way out of it asks first. */
export function LeaveGuard({ unsaved }) {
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
    <ConfirmSheet
      danger
      visible={heldAction !== null}
      title="Discard your changes?"
      message="What you entered here hasn’t been saved."
      confirmTitle="Discard"
      cancelTitle="Keep editing"
      onConfirm={leave}
      onClose={stay}
    />
  );
}
