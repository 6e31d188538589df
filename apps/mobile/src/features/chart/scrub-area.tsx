import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

export interface Size {
  width: number;
  height: number;
}

export const UNMEASURED: Size = { width: 0, height: 0 };

interface Props {
  /** What the picture shows, for a screen reader. */
  label: string;
  testID: string;
  style: ViewStyle;
  /** How far across the finger is, from 0 to 1; undefined once it lifts. */
  onScrub(share: number | undefined): void;
  size: Size;
  onSize(size: Size): void;
  children: ReactNode;
}

const styles = StyleSheet.create({
  picture: { position: 'absolute', top: 0, bottom: 0, left: 0, right: 0, pointerEvents: 'none' },
});

/** A measured drawing that follows a finger. */
export function ScrubArea({ label, testID, style, onScrub, size, onSize, children }: Props): ReactElement {
  const follow = ({ x }: { x: number }): void => onScrub(Math.max(0, Math.min(1, x / size.width)));
  const pan = usePanGesture({
    disableReanimated: true,
    minDistance: 0,
    maxPointers: 1,
    onBegin: follow,
    onActivate: follow,
    onUpdate: follow,
    onFinalize: () => onScrub(undefined),
  });
  return (
    <GestureDetector gesture={pan}>
      <View
        accessible
        role="img"
        aria-label={label}
        testID={testID}
        style={style}
        onLayout={({ nativeEvent: { layout } }) => {
          // A covered screen measures nothing on the web.
          if (layout.width > 0) onSize({ width: Math.floor(layout.width), height: Math.floor(layout.height) });
        }}
      >
        <View style={styles.picture}>{size.width > 0 && children}</View>
      </View>
    </GestureDetector>
  );
}
