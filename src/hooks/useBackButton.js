import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While there is an `onBack`, Android's back button calls it instead of leaving the screen. */
export function useBackButton(onBack) {
  const listening = useIsFocused() && Boolean(onBack) && Platform.OS !== 'web';
  const goBack = useEffectEvent(() => onBack());

  useEffect(() => {
    if (!listening) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      goBack();
      return true;
    });
    return () => subscription.remove();
  }, [listening]);
}
