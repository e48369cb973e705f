import { useEffect, useState } from 'react';
import { Modal, Platform, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useBrowserBack } from '@/hooks/useBrowserExits';
import { ThemeScope } from '@/theme/ThemeScope';

import { Appear } from './Appear';
import { useSingleTap } from './useSingleTap';

const HANDOVER_MS = 80;
let openCount = 0;

/** iOS drops a modal that is presented while another is going, so the second waits a moment. */
function useTurn() {
  const [waiting, setWaiting] = useState(() => Platform.OS === 'ios' && openCount > 0);

  useEffect(() => {
    openCount += 1;
    return () => (openCount -= 1);
  }, []);

  useEffect(() => {
    if (!waiting) return undefined;
    const timer = setTimeout(() => setWaiting(false), HANDOVER_MS);
    return () => clearTimeout(timer);
  }, [waiting]);

  return !waiting;
}

/** Dims the page behind a sheet or the drawer. A tap outside, Back and Escape all close it. */
export function Overlay({ label, onClose, children }) {
  const tapOutside = useSingleTap(onClose);
  useBrowserBack(onClose);

  return (
    <Modal
      visible={useTurn()}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView onAccessibilityEscape={onClose}>
        <ThemeScope>
          <Appear fromY={0} style={StyleSheet.absoluteFill}>
            <Pressable
              accessible={false}
              tabIndex={-1}
              className="flex-1 bg-scrim web:outline-none"
              {...tapOutside}
            />
          </Appear>
          {children}
        </ThemeScope>
      </GestureHandlerRootView>
    </Modal>
  );
}
