import { createContext, type ReactElement, type ReactNode, use } from 'react';
import { Modal, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

interface Props {
  label: string;
  /** Android's back button, VoiceOver's escape gesture and the Escape key. */
  onClose(): void;
  children: ReactNode;
}

const keepTouch = (): boolean => true;
const styles = StyleSheet.create({ hidden: { display: 'none' } });

/** True for the screens under a `Cover`. On iOS their overlays hide meanwhile, and keep their state. */
export const CoveredContext = createContext(false);

/** Covers the whole window. A later one lies over an earlier one, and on iOS over the system's pickers too. */
export function Overlay({ label, onClose, children }: Props): ReactElement {
  const covered = use(CoveredContext);
  // iOS silently refuses a second Modal.
  if (Platform.OS === 'ios') {
    return (
      <FullWindowOverlay unstable_accessibilityContainerViewIsModal={!covered}>
        <View
          style={[StyleSheet.absoluteFill, covered && styles.hidden]}
          onAccessibilityEscape={onClose}
          onStartShouldSetResponder={keepTouch}
        >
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

/** An overlay that the system's password picker can open over. Render it last, at the root. */
export function Cover(props: Props): ReactElement {
  if (Platform.OS !== 'ios') return <Overlay {...props} />;
  return (
    <View accessibilityViewIsModal style={StyleSheet.absoluteFill}>
      {props.children}
    </View>
  );
}
