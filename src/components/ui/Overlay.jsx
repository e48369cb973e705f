import { Modal, Platform, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { FullWindowOverlay } from 'react-native-screens';

import { useBrowserBack } from '@/hooks/useBrowserExits';
import { ThemeScope } from '@/theme/ThemeScope';

import { Appear } from './Appear';
import { useSingleTap } from './Touchable';

/**
 * iOS drops a modal or a picker that is presented while another is going, so none is used there.
 * The layer covers toasts, and on iOS the system's popovers too: a sheet must show both in itself.
 */
function TopLayer({ label, onClose, children }) {
  if (Platform.OS === 'ios') return <FullWindowOverlay>{children}</FullWindowOverlay>;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}

/** Dims the page behind a sheet or the drawer. A tap outside, Back and Escape all close it. */
export function Overlay({ label, onClose, children }) {
  const tapOutside = useSingleTap(onClose);
  useBrowserBack(onClose);

  return (
    <TopLayer label={label} onClose={onClose}>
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
    </TopLayer>
  );
}
