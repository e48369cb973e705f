import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';

/** Holds back Close, the back button and the back swipe while `guarded`, until the user agrees. */
export function useLeaveGuard(guarded) {
  const navigation = useNavigation();
  const [heldAction, setHeldAction] = useState(null);
  usePreventRemove(guarded, ({ data }) => setHeldAction(data.action));

  return {
    asking: heldAction !== null,
    stay: () => setHeldAction(null),
    leave() {
      setHeldAction(null);
      navigation.dispatch(heldAction);
    },
  };
}
