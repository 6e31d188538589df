import type { ReactElement, ReactNode } from 'react';
import { Modal, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

interface Props {
  label: string;
  /** Android's back button, VoiceOver's escape gesture and the Escape key. */
  onClose(): void;
  children: ReactNode;
}

const keepTouch = (): boolean => true;

/** Covers the whole window. A later one lies over an earlier one. */
export function Overlay({ label, onClose, children }: Props): ReactElement {
  // iOS silently refuses a second Modal, so a session that expired under the bet slip would show no sign-in.
  if (Platform.OS === 'ios') {
    return (
      <FullWindowOverlay unstable_accessibilityContainerViewIsModal>
        <View style={StyleSheet.absoluteFill} onAccessibilityEscape={onClose} onStartShouldSetResponder={keepTouch}>
          {children}
        </View>
      </FullWindowOverlay>
    );
  }
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={label} onRequestClose={onClose}>
      {children}
    </Modal>
  );
}
