import { Modal, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ThemeScope } from '@/theme/ThemeScope';

import { Appear } from './Appear';

/** Dims the page behind a sheet or the drawer. A tap outside, Back and Escape all close it. */
export function Overlay({ label, onClose, children }) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView>
        <ThemeScope>
          <Appear fromY={0} style={StyleSheet.absoluteFill}>
            <Pressable
              accessible={false}
              tabIndex={-1}
              className="flex-1 bg-scrim web:outline-none"
              onPress={onClose}
            />
          </Appear>
          {children}
        </ThemeScope>
      </GestureHandlerRootView>
    </Modal>
  );
}
