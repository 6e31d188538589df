import { type ReactElement, useCallback, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { PictureView } from '../../../platform/picture-view';
import type { PictureHandle } from '../../../platform/picture-view-type.ts';
import { OUT_OF_SIGHT } from '../../../ui/out-of-sight.ts';
import { useTheme } from '../../../ui/theme.ts';
import { usePainter } from './use-painter.ts';

/** After the first screen is up, and usually before a market is chosen. */
const STARTS_MS = 500;
const LASTS_MS = 500;
const SIZE = 40;

const styles = StyleSheet.create({ corner: { position: 'absolute', width: SIZE, height: SIZE, ...OUT_OF_SIGHT } });

function Sample({ onDone }: { onDone(): void }): ReactElement {
  const view = useRef<PictureHandle>(null);
  const paint = usePainter(view);
  const { colors } = useTheme();
  useEffect(() => {
    if (!paint) return;
    paint((brush) => {
      brush.box(0, 0, SIZE, SIZE, colors.ground);
      brush.text('1.01', SIZE / 2, SIZE / 2, SIZE, 'figure', colors.text);
    });
    const timer = setTimeout(onDone, LASTS_MS);
    return () => clearTimeout(timer);
  }, [paint, colors, onDone]);
  return (
    <View aria-hidden style={styles.corner}>
      <PictureView ref={view} />
    </View>
  );
}

/** Paints once, out of sight, so that the first market need not wait for the typefaces and the GPU's shaders. */
export function FirstPicture(): ReactElement | null {
  const [painting, setPainting] = useState(false);
  const done = useCallback(() => setPainting(false), []);
  useEffect(() => {
    const timer = setTimeout(() => setPainting(true), STARTS_MS);
    return () => clearTimeout(timer);
  }, []);
  return painting ? <Sample onDone={done} /> : null;
}
