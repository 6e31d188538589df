import { type ISkiaViewApi, SkiaPictureView } from '@shopify/react-native-skia';
import { type ReactElement, useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';
import type { PictureViewProps } from './picture-view-type.ts';

/** Skia installs it as a global. */
declare const SkiaViewApi: ISkiaViewApi;

const styles = StyleSheet.create({ under: { ...StyleSheet.absoluteFill, pointerEvents: 'none' } });

export function PictureView({ ref }: PictureViewProps): ReactElement {
  const view = useRef<SkiaPictureView>(null);
  useImperativeHandle(
    ref,
    () => ({
      show(picture) {
        if (view.current) SkiaViewApi.setJsiProperty(view.current.nativeId, 'picture', picture);
      },
    }),
    [],
  );
  return <SkiaPictureView ref={view} style={styles.under} />;
}
